import { openStrictSave } from '../../dev/openStrictSave';
import { populateSave as populateNewPlayer } from '../../dev/sampleSaves/newPlayer';
import { ManualClock } from '../../dev/standIns/ManualClock';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { createSeededRandom } from '../../scripts/seededRandom';
import { getCurrentCity } from '../../src/game/story/cities';
import { pickRandom } from '../../src/lib/random';
import { hasProfile } from '../../src/store/profile';
import { getStorageKey, HEADER_KEY, listRecordAddresses } from '../../src/store/save/layout';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { readCityProgress } from '../../src/store/story';
import { TABLE_NAMES } from '../../src/store/tables';
import { createReleasedStorage } from '../save/releasedSave';
import { openObservedSave } from '../save/saveFixtures';
import { createTestSave } from '../support/testSave';
import { CORRUPTIONS, type Corruption } from './corruptions';
import { runScreenRules } from './runScreenRules';

const TIMEOUT_MS = 300_000;
const ITEM_SAMPLE_INTERVAL = 10;

/** The released save with a sample of its items, because validating them dominates each run. */
function createBaseStorage() {
  const storage = createReleasedStorage();
  const save = openStrictSave(storage, new ManualClock());
  const droppedIds = [...save.getKeys('items')].filter(
    (_, index) => index % ITEM_SAMPLE_INTERVAL !== 0,
  );
  save.runTransaction(() => droppedIds.forEach(itemId => save.deleteRecord('items', itemId)));
  return storage;
}

const BASE_STORAGE = createBaseStorage();
const ADDRESSES = listRecordAddresses(BASE_STORAGE);
/** By table, so that the one profile is hit as often as the many items. */
const KEY_GROUPS = [
  [HEADER_KEY],
  ...TABLE_NAMES.map(name => ADDRESSES.filter(({ table }) => table === name).map(getStorageKey)),
].filter(keys => keys.length > 0);

function countRecords(save: SaveStore) {
  return TABLE_NAMES.reduce((sum, table) => sum + save.getTable(table).size, 0);
}

function checkCorruption(corruptKey: Corruption, seed: number) {
  const random = createSeededRandom(seed);
  const storage = new MemoryStorage(BASE_STORAGE.values);
  corruptKey(storage, pickRandom(KEY_GROUPS[seed % KEY_GROUPS.length], random), random);

  const result = openObservedSave(storage);
  // Each other status has a recovery screen.
  if (result.status === 'ready') {
    const { save, onProblem } = result;
    expect(countRecords(save) + onProblem.mock.calls.length).toBe(ADDRESSES.length);
    if (!hasProfile(save)) {
      populateNewPlayer(save);
    }
    runScreenRules(save, random);
  }
}

test.each(CORRUPTIONS)(
  'a save of every table with $name is reported or stays playable, for $runCount seeds',
  ({ runCount, corruptKey }) => {
    for (let seed = 0; seed < runCount; seed++) {
      try {
        checkCorruption(corruptKey, seed);
      } catch (error) {
        throw new Error(`Corruption with seed ${seed} failed`, { cause: error });
      }
    }
  },
  TIMEOUT_MS,
);

test('a first city that is stored as locked is open', () => {
  const { save } = createTestSave();
  save.putRecord('cities', 'tokyo', { ...readCityProgress(save, 'tokyo'), state: 'locked' });
  expect(readCityProgress(save, getCurrentCity(save.getTable('cities')).id).state).toBe('open');
});
