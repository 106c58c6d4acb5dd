/** Reads what the question builder needs to know about the player. */
import { listItems } from '../data/items';
import type { QuestionContext } from '../game/questions/types';
import type { RandomSource } from '../lib/random';
import { getProfile } from './profile';
import type { SaveStore } from './save/SaveStore';

export function readFinishedConversationIds(save: SaveStore): Set<string> {
  const facts = [...save.getTable('cityFacts').values()];
  return new Set(facts.flatMap(cityFacts => cityFacts.finishedConversationIds));
}

export function readQuestionContext(save: SaveStore, random: RandomSource): QuestionContext {
  return {
    catalog: listItems(),
    progress: save.getTable('items'),
    mistakes: save.getTable('mistakes'),
    finishedConversationIds: readFinishedConversationIds(save),
    difficulty: getProfile(save).difficulty,
    random,
  };
}
