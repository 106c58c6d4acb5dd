import { playStory } from '../../dev/playStory';
import { putInBox } from '../../dev/putInBox';
import { createSeededRandom } from '../../scripts/seededRandom';
import { getItem, listItems } from '../../src/data/items';
import { findTeachingLine } from '../../src/game/questions/metLines';
import type { QuestionContext } from '../../src/game/questions/types';
import { buildReviewQuestion } from '../../src/game/review/reviewQuestion';
import { collectItems } from '../../src/store/collection';
import { readFinishedConversationIds, readQuestionContext } from '../../src/store/questionContext';
import { createTestSave } from '../support/testSave';

const SAMPLE_COUNT = 60;
const ALL_CAPABILITIES = { canListen: true, canWrite: true };
const NO_CAPABILITIES = { canListen: false, canWrite: false };

const { save } = createTestSave();
playStory(save, { until: { cityId: 'odawara' } });
collectItems(
  save,
  listItems().map(item => item.id),
);

function sampleTypes(
  itemId: string,
  box: number,
  capabilities = ALL_CAPABILITIES,
  overrides: Partial<QuestionContext> = {},
) {
  putInBox(save, itemId, box);
  const context = { ...readQuestionContext(save, createSeededRandom(box)), ...overrides };
  return Array.from(
    { length: SAMPLE_COUNT },
    () => buildReviewQuestion(getItem(itemId), context, capabilities).type,
  );
}

test.each([
  ['kana:あ', 0, ['kana-sound', 'kana-listening']],
  ['kana:あ', 3, ['kana-typing', 'kana-writing']],
  ['kana:あ', 4, ['kana-writing']],
  ['word:駅', 0, ['word-meaning', 'word-picture']],
  ['word:かばん', 5, ['word-gap', 'word-typing']],
  ['kanji:日', 0, ['kanji-meaning']],
  ['kanji:日', 2, ['kanji-look-alike', 'kanji-reading']],
  ['kanji:日', 4, ['kanji-writing']],
  ['grammar:wa', 0, ['grammar-gap']],
  ['grammar:wa', 5, ['grammar-tiles']],
])('%s in box %i is asked as %j', (itemId, box, expected) => {
  expect(new Set(sampleTypes(itemId, box))).toEqual(new Set(expected));
});

test('the choice leans to the skill in which the item was missed', () => {
  const mistakes = new Map([['kana:あ', { skillWeights: { listening: 6 }, confusionWeights: {} }]]);
  const types = sampleTypes('kana:あ', 1, ALL_CAPABILITIES, { mistakes });
  expect(types.filter(type => type === 'kana-listening').length).toBeGreaterThan(
    SAMPLE_COUNT * 0.75,
  );
});

test('without sound or writing, a kana is read in every box', () => {
  const types = [0, 1, 2, 3, 4, 5].flatMap(box => sampleTypes('kana:あ', box, NO_CAPABILITIES));
  expect(new Set(types)).toEqual(new Set(['kana-sound', 'kana-typing']));
});

test.each(['kana:っ', 'kana:ャ', 'kana:ー'])(
  '%s is reviewable without sound or writing',
  itemId => {
    const types = [0, 4, 5].flatMap(box => sampleTypes(itemId, box, NO_CAPABILITIES));
    expect(new Set(types)).toEqual(new Set(['kana-spelling']));
  },
);

describe('the teaching line', () => {
  const finishedIds = readFinishedConversationIds(save);

  test('of a word introduces it', () => {
    expect(findTeachingLine(getItem('word:手紙'), finishedIds)?.newItemIds).toContain('word:手紙');
  });

  test('of a kana opens a lesson', () => {
    expect(findTeachingLine(getItem('kana:あ'), finishedIds)?.activity?.kind).toBe('lesson');
  });

  test('is never from a conversation that the player has not finished', () => {
    expect(findTeachingLine(getItem('word:手紙'), new Set())).toBeUndefined();
  });
});
