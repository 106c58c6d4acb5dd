import { putInBox } from '../../dev/putInBox';
import { createSeededRandom } from '../../scripts/seededRandom';
import type { QuestionResponse } from '../../src/game/questions/types';
import { createCollectedProgress } from '../../src/game/review/schedule';
import { createPracticeCard, selectDueCards } from '../../src/game/review/sessionCards';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '../../src/lib/time';
import { updateProfile } from '../../src/store/profile';
import {
  advanceSession,
  disableCapability,
  overruleMiss,
  replaceListeningQuestion,
  startSession,
  submitResponse,
  undoTypo,
} from '../../src/store/reviewSession';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { exportSave } from '../../src/store/wholeSave';
import { KANA_IDS } from '../questions/fixtures';
import { createTestSave } from '../support/testSave';

const ITEM_ID = 'kana:ぬ';
const NO_RESPONSE: QuestionResponse = { format: 'none' };
const WEAK_RESULTS = [false, false, false, true];

/** A session of one kana. A large weight on `skill` makes the question one of that skill. */
function startKanaSession(box: number, skill: string, prepareSave?: (save: SaveStore) => void) {
  const { save, clock, reopenSave } = createTestSave();
  putInBox(save, ITEM_ID, box);
  save.putRecord('mistakes', ITEM_ID, { skillWeights: { [skill]: 1e6 }, confusionWeights: {} });
  prepareSave?.(save);
  const session = startSession(save, { mode: 'review' }, createSeededRandom(1));
  return { save, clock, reopenSave, session, snapshot: exportSave(save) };
}

describe('the cards of a review', () => {
  const now = 300 * MINUTE_MS;
  const collection = Array.from({ length: 300 }, (_, index) => ({
    ...createCollectedProgress(String(index), index * MINUTE_MS),
    lastResults: index >= 298 ? WEAK_RESULTS : [],
  }));

  test('300 due items give 20 cards: the weak ones, then the longest overdue', () => {
    const itemIds = selectDueCards([...collection].reverse(), now).map(card => card.itemId);
    expect(itemIds).toEqual([
      '298',
      '299',
      ...Array.from({ length: 18 }, (_, index) => String(index)),
    ]);
  });

  test('a surplus of weak items fills the session, however overdue the others are', () => {
    const items = collection.map((item, index) => ({
      ...item,
      lastResults: index >= 200 ? WEAK_RESULTS : [],
    }));
    const cards = selectDueCards(items, 30 * DAY_MS);
    expect(cards.filter(card => Number(card.itemId) >= 200)).toHaveLength(20);
  });

  test('a weak item that is not due is left out', () => {
    expect(selectDueCards(collection, 0).map(card => card.itemId)).toEqual(['0']);
  });
});

test('an answer is stored before the player continues', () => {
  const { save, session, reopenSave } = startKanaSession(2, 'reading');
  submitResponse(save, session, { format: 'typing', text: 'nu' });
  expect(reopenSave().getRecord('items', ITEM_ID)?.box).toBe(3);
});

test('a second response to the same card is ignored', () => {
  const { save, session } = startKanaSession(2, 'reading');
  submitResponse(save, submitResponse(save, session, NO_RESPONSE), NO_RESPONSE);
  expect(save.getRecord('items', ITEM_ID)?.wrong).toBe(1);
});

test('an open card cannot be skipped by continuing', () => {
  const { save, session } = startKanaSession(2, 'reading');
  expect(advanceSession(save, session)).toBe(session);
});

describe('a missed card', () => {
  function missCard() {
    const { save, clock, session } = startKanaSession(2, 'reading');
    const retry = advanceSession(save, submitResponse(save, session, NO_RESPONSE));
    return { save, clock, retry, snapshot: exportSave(save) };
  }

  test('comes back at the end as the same type', () => {
    expect(missCard().retry.question).toMatchObject({ type: 'kana-typing', item: { id: ITEM_ID } });
  });

  test('comes back only once', () => {
    const { save, retry } = missCard();
    expect(advanceSession(save, submitResponse(save, retry, NO_RESPONSE)).question).toBeNull();
  });

  test('is not graded the second time, even once it is due again', () => {
    const { save, clock, retry, snapshot } = missCard();
    clock.advanceTime(11 * MINUTE_MS);
    submitResponse(save, retry, { format: 'typing', text: 'nu' });
    expect(exportSave(save)).toEqual(snapshot);
  });

  test('is practised without changing the save', () => {
    const { save, retry, snapshot } = missCard();
    const cards = retry.results.map(createPracticeCard);
    submitResponse(
      save,
      startSession(save, { mode: 'practice', cards }, retry.random),
      NO_RESPONSE,
    );
    expect(exportSave(save)).toEqual(snapshot);
  });
});

describe('corrections', () => {
  test('an undone typo reopens the question and leaves no trace', () => {
    const { save, session, snapshot } = startKanaSession(2, 'reading');
    const undone = undoTypo(save, submitResponse(save, session, { format: 'typing', text: 'ni' }));
    expect([undone.outcome, undone.question, exportSave(save)]).toEqual([
      null,
      session.question,
      snapshot,
    ]);
  });

  test('an overruled miss is one right answer', () => {
    const { save, session } = startKanaSession(4, 'shape');
    const missed = submitResponse(save, session, { format: 'writing', isClean: false });
    overruleMiss(save, overruleMiss(save, missed));
    expect(save.getRecord('items', ITEM_ID)).toMatchObject({
      box: 5,
      correct: 1,
      wrong: 0,
      lastResults: [true],
    });
    expect([...save.getTable('reviewLogs').values()]).toMatchObject([[{ correct: true }]]);
  });

  test('"I don\'t know" cannot be overruled', () => {
    const { save, session } = startKanaSession(4, 'shape');
    const skipped = submitResponse(save, session, NO_RESPONSE);
    expect(overruleMiss(save, skipped)).toBe(skipped);
  });
});

describe('swapped cards', () => {
  test.each([
    ['canListen', 1, 'listening', 'kana-listening', 'kana-sound'],
    ['canWrite', 4, 'shape', 'kana-writing', 'kana-typing'],
  ] as const)(
    'disabling %s replaces the question at no cost',
    (capability, box, skill, ...types) => {
      const { save, session, snapshot } = startKanaSession(box, skill);
      const swapped = disableCapability(save, session, capability);
      expect([session.question?.type, swapped.question?.type]).toEqual(types);
      expect(exportSave(save)).toEqual(snapshot);
    },
  );

  test('a listening card whose clip failed becomes a reading card', () => {
    const { save, session } = startKanaSession(1, 'listening');
    expect(replaceListeningQuestion(save, session).question?.type).toBe('kana-sound');
  });

  test('no listening card is asked at zero volume', () => {
    const { session } = startKanaSession(1, 'listening', save =>
      updateProfile(save, { voiceVolume: 0 }),
    );
    expect(session.question?.type).toBe('kana-sound');
  });
});

describe('a smart test', () => {
  function startSmartTest() {
    const { save } = createTestSave();
    const dueAt = formatTimestamp(save.getNow() + DAY_MS);
    KANA_IDS.forEach(itemId => putInBox(save, itemId, 2, { dueAt }));
    putInBox(save, 'kana:そ', 2, { dueAt, lastResults: WEAK_RESULTS });
    save.putRecord('mistakes', 'kana:シ', { skillWeights: {}, confusionWeights: { 'kana:ツ': 2 } });
    return {
      save,
      dueAt,
      session: startSession(save, { mode: 'smart-test' }, createSeededRandom(1)),
    };
  }

  test('holds the weak items and both sides of a confused pair', () => {
    const itemIds = startSmartTest().session.cards.map(card => card.itemId);
    expect(itemIds).toEqual(expect.arrayContaining(['kana:そ', 'kana:シ', 'kana:ツ']));
  });

  test('counts an answer and moves no box', () => {
    const { save, dueAt, session } = startSmartTest();
    submitResponse(save, session, NO_RESPONSE);
    expect(save.getRecord('items', session.cards[0].itemId)).toMatchObject({
      box: 2,
      dueAt,
      wrong: 1,
    });
  });
});
