import { FIRST_CITY, getFirstStep, getTargetObject, SECOND_CITY } from '../../dev/storyFixtures';
import { createCityTable } from '../../src/data/contentTables';
import { getConversation } from '../../src/data/story';
import { encodeHandwriting } from '../../src/game/strokes';
import { getModelInk } from '../../src/game/writing/modelInk';
import { findEndingRecord, recordEnding } from '../../src/store/ending';
import {
  collectObject,
  finishConversation,
  finishLesson,
  getConversationPosition,
  readCityProgress,
  recordBossAttempt,
  recordBossWin,
  repaintSign,
  saveConversationPosition,
} from '../../src/store/story';
import { createTestSave } from '../support/testSave';
import { playUntil } from './playUntil';

const conversationId = getFirstStep('person').step.targetId;
const INKS = [{ glyph: 'あ', ink: encodeHandwriting(getModelInk('あ')) }];

describe('the position in a conversation', () => {
  test('survives a restart', () => {
    const { save, reopenSave } = createTestSave();
    saveConversationPosition(save, conversationId, 2);
    expect(getConversationPosition(reopenSave(), conversationId)).toBe(2);
  });

  test('stays inside a script that became shorter', () => {
    const { save } = createTestSave();
    saveConversationPosition(save, conversationId, 999);
    expect(getConversationPosition(save, conversationId)).toBe(
      getConversation(conversationId).lineIds.length - 1,
    );
  });

  test('is the first line for every replay', () => {
    const { save } = createTestSave();
    saveConversationPosition(save, conversationId, 2);
    finishConversation(save, conversationId);
    saveConversationPosition(save, conversationId, 1);
    expect(getConversationPosition(save, conversationId)).toBe(0);
  });
});

test('a lesson collects its items and its derived items', () => {
  const lessons = [...createCityTable('lessons')(FIRST_CITY.id).values()];
  const [lesson] = lessons.filter(({ derivedItemIds }) => derivedItemIds.length > 0);
  const { save } = createTestSave();
  finishLesson(save, lesson.id);
  expect([...save.getKeys('items')]).toEqual([...lesson.itemIds, ...lesson.derivedItemIds]);
});

test('a second tap on an object writes nothing', () => {
  const { save } = createTestSave();
  const object = getTargetObject(getFirstStep('object').target);
  collectObject(save, FIRST_CITY.id, object);
  const { revision } = save.getMeta();
  expect(collectObject(save, FIRST_CITY.id, object)).toBe(false);
  expect(save.getMeta().revision).toBe(revision);
});

test('painting a sign again replaces its ink', () => {
  const { save, reopenSave } = playUntil({ gateCityId: FIRST_CITY.id });
  const signId = getFirstStep('sign').target.id;
  repaintSign(save, signId, INKS);
  expect(reopenSave().getRecord('signInk', signId)).toEqual(INKS);
});

describe('a boss result', () => {
  function playFights(...results: boolean[]) {
    const { save } = playUntil({ gateCityId: FIRST_CITY.id });
    for (const isWon of results) {
      recordBossAttempt(save, FIRST_CITY.id);
      if (isWon) {
        recordBossWin(save, FIRST_CITY.id);
      }
    }
    return [FIRST_CITY, SECOND_CITY].map(city => readCityProgress(save, city.id));
  }

  test('that is a loss only counts the attempt', () => {
    expect(playFights(false)).toMatchObject([
      { state: 'open', bossAttempts: 1, sealEarned: false },
      { state: 'locked' },
    ]);
  });

  test('that is a win earns the seal and opens the next city', () => {
    expect(playFights(true)).toMatchObject([
      { state: 'cleared', bossAttempts: 1, sealEarned: true },
      { state: 'open' },
    ]);
  });

  test('that is a lost rematch keeps the seal', () => {
    expect(playFights(true, false)).toMatchObject([
      { state: 'cleared', bossAttempts: 2, sealEarned: true },
      { state: 'open' },
    ]);
  });

  test('is what takes the city to 100 percent', () => {
    expect(playFights(false)[0].percentDone).toBeLessThan(100);
    expect(playFights(true)[0].percentDone).toBe(100);
  });
});

test('the ending keeps the reply and its ink', () => {
  const { save, reopenSave } = createTestSave();
  recordEnding(save, 1, INKS);
  expect(findEndingRecord(reopenSave())).toMatchObject({ replyIndex: 1, inks: INKS });
});
