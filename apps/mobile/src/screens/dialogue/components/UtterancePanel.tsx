/**
 * A step on which someone speaks: a line, the player's reply, or the reaction to a wrong answer.
 * A choice is asked here too, so that the speech stays mounted.
 */
import type { ReactElement } from 'react';
import { Prerendered } from '../../../components/Prerendered';
import { getCurrentUtterance, isSolved } from '../../../game/dialogue/flow';
import { hasQuestion } from '../../../game/dialogue/hasQuestion';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { ChoiceQuestion } from '../questions/ChoiceQuestion';
import { AdvanceButton } from './AdvanceButton';
import { LessonButton } from './LessonButton';
import { Narration } from './Narration';
import { Note } from './Note';
import { Panel } from './Panel';
import { Speech } from './Speech';

export function UtterancePanel({ flow }: { flow: ConversationFlow }): ReactElement {
  const { t } = useTranslation('dialogue');
  const { step, stepId, line } = flow.state;
  const { narration } = getCurrentUtterance(flow.state);
  const isQuestion = step.kind === 'question';
  const isAnswered = isSolved(flow.state);
  const footer =
    step.kind === 'line' && step.pendingLessonId !== null ? (
      <LessonButton lessonId={step.pendingLessonId} onDone={flow.advanceStep} />
    ) : (
      <AdvanceButton
        flow={flow}
        label={step.kind === 'line' && hasQuestion(line) ? t('answer') : undefined}
      />
    );
  return (
    <Panel
      footer={isQuestion && !isAnswered ? null : footer}
      scrollKey={isQuestion ? undefined : stepId}
    >
      {!isQuestion && isAnswered && <Note kind="correct" text={t('correct')} />}
      {!isQuestion && narration !== null && <Narration text={narration} />}
      <Speech flow={flow} />
      {line.choices && (
        <Prerendered key={line.id} isVisible={isQuestion} className="grow">
          <ChoiceQuestion flow={flow} choices={line.choices} />
        </Prerendered>
      )}
    </Panel>
  );
}
