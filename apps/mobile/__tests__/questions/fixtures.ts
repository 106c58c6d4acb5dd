import { createSeededRandom } from '../../scripts/seededRandom';
import { listItems } from '../../src/data/items';
import type { GrammarItem, Item } from '../../src/data/types';
import { buildQuestion } from '../../src/game/questions/buildQuestion';
import type { QuestionType } from '../../src/game/questions/questionTypes';
import type { QuestionContext } from '../../src/game/questions/types';
import { createProgressTable, createWord } from '../support/items';

const SAMPLE_COUNT = 30;

export function createGrammar(fields: Partial<GrammarItem>): GrammarItem {
  return { ...(listItems().find(item => item.kind === 'grammar') as GrammarItem), ...fields };
}

export const FILLER_WORDS = [
  createWord('犬', 'いぬ', 'dog'),
  createWord('猫', 'ねこ', 'cat'),
  createWord('駅', 'えき', 'station'),
];

export const KANA_IDS = listItems()
  .filter(item => item.kind === 'kana')
  .map(item => item.id);

export function createContext(
  collectedIds: readonly string[],
  overrides: Partial<QuestionContext> = {},
): QuestionContext {
  return {
    catalog: listItems(),
    progress: createProgressTable(collectedIds),
    mistakes: new Map(),
    finishedConversationIds: new Set(),
    difficulty: 'normal',
    random: createSeededRandom(1),
    ...overrides,
  };
}

export function createConfusion(itemId: string, otherId: string): Partial<QuestionContext> {
  return {
    mistakes: new Map([[itemId, { skillWeights: {}, confusionWeights: { [otherId]: 2 } }]]),
  };
}

/** The texts of the choices of many draws of one question. */
export function sampleChoices(
  item: Item,
  type: QuestionType,
  context: QuestionContext,
): string[][] {
  return Array.from({ length: SAMPLE_COUNT }, () => {
    const question = buildQuestion(item, [type], context);
    if (question?.format !== 'choice') {
      throw new Error(`Type "${type}" gave no choices for "${item.id}"`);
    }
    return question.choices.map(choice => choice.text);
  });
}
