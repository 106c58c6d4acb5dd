/** One card of a session: the question, and under it the ways out or the feedback. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Deferred } from '../../../components/Deferred';
import { Meter } from '../../../components/Meter';
import { QuestionView } from '../../../components/questions/QuestionView';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import type { Question } from '../../../game/questions/types';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ClipOutcome } from '../../../store/audio';
import { replaceListeningQuestion, submitResponse } from '../../../store/reviewSession';
import { postToast } from '../../../store/toast';
import type { SessionControl } from '../useReviewSession';
import { FeedbackPanel } from './FeedbackPanel';
import { MissExplanation } from './MissExplanation';
import { QuestionActions } from './QuestionActions';

export function SessionCard({
  session,
  question,
  applyStep,
}: SessionControl & { question: Question }): ReactElement {
  const { t } = useTranslation('review');
  const { cards, cardIndex, questionCount, outcome } = session;
  const isMissed = outcome?.answer.correct === false;
  useDoubleTapGuard(`${questionCount} ${outcome?.answer.correct}`);

  function handleClipEnd(clipOutcome: ClipOutcome): void {
    if (clipOutcome === 'failed' || clipOutcome === 'muted') {
      applyStep(replaceListeningQuestion);
      postToast(t('session.clipFailed'), 'error');
    }
  }

  const header = (
    <Deferred phase="update">
      <TopBar
        leading="close"
        trailing={
          <Typography variant="label" color="muted" className="px-2">
            {t('session.position', { number: cardIndex + 1, total: cards.length })}
          </Typography>
        }
      >
        <Meter
          fraction={(cardIndex + (outcome ? 1 : 0)) / cards.length}
          label={t('session.progress')}
        />
      </TopBar>
    </Deferred>
  );
  const feedback = (
    <FeedbackPanel
      key={questionCount}
      question={question}
      outcome={outcome}
      canListen={session.capabilities.canListen}
      applyStep={applyStep}
    />
  );
  const actions = !outcome && (
    <QuestionActions key={`actions ${questionCount}`} question={question} applyStep={applyStep} />
  );
  // The keyboard leaves a small phone no room for a footer, so the actions scroll with the card.
  const isTyping = question.format === 'typing' && !outcome;

  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        isTyping ? null : (
          <>
            {feedback}
            {actions}
          </>
        )
      }
    >
      <QuestionView
        key={questionCount}
        question={question}
        response={outcome?.response ?? null}
        explanation={
          isMissed && <MissExplanation question={question} response={outcome.response} />
        }
        onRespond={response => applyStep(submitResponse, response)}
        onClipEnd={handleClipEnd}
      >
        {isTyping && <View className="px-5 py-2">{actions}</View>}
      </QuestionView>
    </Screen>
  );
}
