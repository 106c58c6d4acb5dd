/** The duel: one timed question after another, under the Master's eye. */
import type { NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QuestionView } from '../../../components/questions/QuestionView';
import { RemovalGuard } from '../../../components/RemovalGuard';
import { useCityProgress } from '../../../components/story/useStory';
import type { Boss, Expression } from '../../../data/types';
import {
  getCurrentQuestion,
  getCurrentResponse,
  getScore,
  TIME_LIMITS_SEC,
  WINNING_COUNT,
  type Fight,
} from '../../../game/boss/fight';
import { findRemark } from '../../../game/boss/remarks';
import { isCorrectResponse } from '../../../game/questions/grading';
import type { Question, QuestionResponse } from '../../../game/questions/types';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useProfile } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useStopwatch } from '../../../hooks/useStopwatch';
import type { ClipOutcome } from '../../../store/audio';
import type { FightActions } from '../useFight';
import { LeaveSheet } from './LeaveSheet';
import { MasterLayout } from './MasterLayout';
import { QuestionTimer } from './QuestionTimer';
import { ScoreBar } from './ScoreBar';
import { VerdictBar } from './VerdictBar';

interface DuelViewProps {
  boss: Boss;
  fight: Fight;
  actions: FightActions;
  onFinish(): void;
}

function getExpression(fight: Fight): Expression {
  const response = getCurrentResponse(fight);
  if (response) {
    return isCorrectResponse(getCurrentQuestion(fight), response) ? 'happy' : 'stern';
  }
  return getScore(fight).correctCount === WINNING_COUNT - 1 ? 'worried' : 'neutral';
}

export function DuelView({ boss, fight, actions, onFinish }: DuelViewProps): ReactElement {
  const navigation = useStackNavigation();
  const { difficulty } = useProfile();
  const { bossAttempts } = useCityProgress(boss.cityId);
  const isForeground = useIsForeground();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const [heardQuestion, setHeardQuestion] = useState<Question | null>(null);
  const question = getCurrentQuestion(fight);
  const response = getCurrentResponse(fight);
  const questionKey = `${fight.questionIndex} ${question.type}`;
  const score = getScore(fight);
  const isAwaitingClip = question.prompt.clip !== undefined && heardQuestion !== question;
  const isPaused = isAwaitingClip || !isForeground || leaveAction !== null;
  const getElapsedMs = useStopwatch(!isPaused, question);

  useDoubleTapGuard(questionKey);

  function handleResponse(newResponse: QuestionResponse): void {
    actions.answerQuestion(newResponse, getElapsedMs());
  }

  function handleClipEnd(outcome: ClipOutcome): void {
    if (outcome === 'failed' || outcome === 'muted') {
      actions.replaceListeningQuestion();
    } else {
      setHeardQuestion(question);
    }
  }

  const timer = (
    <QuestionTimer
      limitSec={TIME_LIMITS_SEC[difficulty]}
      getElapsedMs={getElapsedMs}
      onTimeout={() => handleResponse({ format: 'none' })}
    />
  );
  return (
    <MasterLayout
      boss={boss}
      layout="fixed"
      expression={getExpression(fight)}
      remark={findRemark(boss, fight, bossAttempts)}
      aside={timer}
    >
      <RemovalGuard isActive={score.outcome === null} onPrevent={setLeaveAction} />
      <ScoreBar score={score} />
      <View key={questionKey} className="flex-1">
        <QuestionView
          question={question}
          response={response}
          onRespond={handleResponse}
          onClipEnd={handleClipEnd}
        />
      </View>
      <VerdictBar
        question={question}
        response={response}
        onContinue={score.outcome ? onFinish : actions.showNextQuestion}
      />
      {leaveAction && (
        <LeaveSheet
          onStay={() => setLeaveAction(null)}
          onLeave={() => {
            setLeaveAction(null);
            navigation.dispatch(leaveAction);
          }}
        />
      )}
    </MasterLayout>
  );
}
