/** Boss Fight actions. A fight lives in memory; its attempt, answers and win are stored at once. */
import { getBoss, listCities } from '../data/story';
import type { Boss, City } from '../data/types';
import { drawQuestions } from '../game/boss/drawQuestions';
import {
  addResponse,
  createFight,
  getCurrentQuestion,
  getScore,
  type Fight,
} from '../game/boss/fight';
import { createAnswer } from '../game/questions/grading';
import type { QuestionResponse } from '../game/questions/types';
import type { RandomSource } from '../lib/random';
import { recordAnswer } from './answers';
import { collectItems } from './collection';
import { readQuestionContext } from './questionContext';
import type { SaveStore } from './save/SaveStore';
import { getCityFacts, readCityProgress, recordBossAttempt, recordBossWin } from './story';

export function drawFight(save: SaveStore, boss: Boss, random: RandomSource): Fight {
  return createFight(drawQuestions(boss, readQuestionContext(save, random)));
}

/** Counts the attempt now, so that it counts once however the fight ends, a closed app included. */
export function startFight(
  save: SaveStore,
  boss: Boss,
  random: RandomSource,
  fight = drawFight(save, boss, random),
): Fight {
  recordBossAttempt(save, boss.cityId);
  return fight;
}

/**
 * Moves no box. A pool word that the player skipped is collected first, so that its answer counts
 * and Review takes it up. `ms` is the time that the player took.
 */
export function submitResponse(
  save: SaveStore,
  boss: Boss,
  fight: Fight,
  response: QuestionResponse,
  ms: number,
): Fight {
  const answeredFight = addResponse(fight, response);
  if (answeredFight === fight) {
    return fight;
  }
  const answer = createAnswer(getCurrentQuestion(fight), response, ms);
  save.runTransaction(() => {
    collectItems(save, [answer.itemId]);
    recordAnswer(save, answer);
    if (getScore(answeredFight).outcome === 'won') {
      recordBossWin(save, boss.cityId);
    }
  });
  return answeredFight;
}

/** The city of the latest seal, until its Master's victory conversation has been finished. */
export function findUnheardStoryCity(save: SaveStore): City | undefined {
  const city = listCities()
    .filter(({ id }) => readCityProgress(save, id).sealEarned)
    .at(-1);
  if (!city) {
    return undefined;
  }
  // The map calls this at start-up, and `isConversationFinished` would parse the city's script.
  const { finishedConversationIds } = getCityFacts(save, city.id);
  return finishedConversationIds.includes(getBoss(city.bossId).victoryConversationId)
    ? undefined
    : city;
}
