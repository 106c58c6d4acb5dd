/** Holds the fight. Each action reads its latest state, so a repeated tap changes nothing. */
import { useRef, useState } from 'react';
import type { Boss } from '../../data/types';
import { buildReadingReplacement } from '../../game/boss/drawQuestions';
import {
  advanceFight,
  getCurrentQuestion,
  getScore,
  replaceCurrentQuestion,
  type Fight,
} from '../../game/boss/fight';
import type { QuestionResponse } from '../../game/questions/types';
import { PRELOAD_DELAY_MS } from '../../hooks/usePreloadedContent';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTimeout } from '../../hooks/useTimeout';
import { drawFight, startFight, submitResponse } from '../../store/boss';
import { readQuestionContext } from '../../store/questionContext';

export interface FightActions {
  beginFight(): void;
  answerQuestion(response: QuestionResponse, ms: number): void;
  showNextQuestion(): void;
  replaceListeningQuestion(): void;
}

export function useFight(
  boss: Boss,
  isChallengeShown: boolean,
): { fight: Fight | null; actions: FightActions } {
  const save = useSave();
  const { random } = useServices();
  const [fight, setFight] = useState<Fight | null>(null);
  const latestFight = useRef(fight);
  // The first fight is drawn while the player reads the challenge, so that it starts at once.
  const firstFight = useRef<Fight>(undefined);
  useTimeout(
    () => {
      firstFight.current = drawFight(save, boss, random);
    },
    isChallengeShown ? PRELOAD_DELAY_MS : null,
  );

  function storeFight(nextFight: Fight): void {
    latestFight.current = nextFight;
    setFight(nextFight);
  }

  function updateFight(update: (current: Fight) => Fight): void {
    if (latestFight.current) {
      storeFight(update(latestFight.current));
    }
  }

  const actions: FightActions = {
    beginFight: () => {
      if (!latestFight.current || getScore(latestFight.current).outcome !== null) {
        storeFight(startFight(save, boss, random, firstFight.current));
        firstFight.current = undefined;
      }
    },
    answerQuestion: (response, ms) =>
      updateFight(current => submitResponse(save, boss, current, response, ms)),
    showNextQuestion: () => updateFight(advanceFight),
    replaceListeningQuestion: () =>
      updateFight(current => {
        const context = readQuestionContext(save, random);
        const replacement = buildReadingReplacement(getCurrentQuestion(current), context);
        return replaceCurrentQuestion(current, replacement);
      }),
  };
  return { fight, actions };
}
