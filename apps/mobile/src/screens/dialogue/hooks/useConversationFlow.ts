/** Runs the conversation state machine, and keeps its position and its end in the save. */
import { useEffect, useMemo, useState } from 'react';
import { getLine } from '../../../data/story';
import type { Conversation } from '../../../data/types';
import { applyEvent, startFlow } from '../../../game/dialogue/flow';
import type { Answer, FlowContext, FlowEvent, FlowState } from '../../../game/dialogue/flowTypes';
import { useAudio } from '../../../hooks/useAudio';
import { useGoBack } from '../../../hooks/useGoBack';
import { useSave } from '../../../hooks/useSave';
import { useServices } from '../../../hooks/useServices';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { isCollected } from '../../../store/collection';
import {
  finishConversation,
  getConversationPosition,
  isLessonFinished,
  saveConversationPosition,
} from '../../../store/story';

export interface ConversationFlow {
  state: FlowState;
  advanceStep(): void;
  submitAnswer(answer: Answer): void;
  revealText(): void;
}

export function useConversationFlow({ id, lineIds }: Conversation): ConversationFlow {
  const save = useSave();
  const audio = useAudio();
  const { random } = useServices();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const context = useMemo(
    (): FlowContext => ({
      lines: lineIds.map(getLine),
      random,
      isLessonFinished: lessonId => isLessonFinished(save, lessonId),
      isCollected: itemId => isCollected(save, itemId),
    }),
    [lineIds, random, save],
  );
  const [state, setState] = useState(() => startFlow(context, getConversationPosition(save, id)));
  const { step, stepId, lineIndex, isFinished } = state;

  useEffect(() => saveConversationPosition(save, id, lineIndex), [id, lineIndex, save]);

  // Leaving from the summary, by any route, also finishes: every line has been played by then.
  useEffect(() => {
    if (step.kind !== 'summary') {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () => finishConversation(save, id));
  }, [id, navigation, save, step.kind]);

  useEffect(() => {
    if (isFinished) {
      finishConversation(save, id);
      goBack();
    }
  }, [goBack, id, isFinished, save]);

  function dispatchEvent(event: FlowEvent): void {
    setState(current => applyEvent(current, { ...event, stepId }, context));
  }

  return {
    state,
    advanceStep: () => dispatchEvent({ type: 'advance' }),
    revealText: () => dispatchEvent({ type: 'reveal-text' }),
    submitAnswer: answer => {
      if (answer.isCorrect) {
        audio.playSound('correct');
      }
      dispatchEvent({ type: 'answer', answer });
    },
  };
}
