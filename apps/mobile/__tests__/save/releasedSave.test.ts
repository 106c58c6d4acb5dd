import { openStrictSave } from '../../dev/openStrictSave';
import { ManualClock } from '../../dev/standIns/ManualClock';
import { hasGlyph } from '../../src/data/glyphs';
import { hasItem } from '../../src/data/items';
import {
  getCity,
  getConversation,
  getDistrict,
  getLesson,
  getQuest,
  getSign,
} from '../../src/data/story';
import { getEndingStatus } from '../../src/store/ending';
import { getStorageKey, listRecordAddresses, readJson } from '../../src/store/save/layout';
import { migrateTables } from '../../src/store/save/migrations';
import { parseSnapshot } from '../../src/store/save/snapshot';
import { exportSave } from '../../src/store/wholeSave';
import { createReleasedStorage } from './releasedSave';

function readStoredTables() {
  const storage = createReleasedStorage();
  const tables = {};
  for (const address of listRecordAddresses(storage)) {
    tables[address.table] ??= {};
    tables[address.table][address.key] = readJson(storage, getStorageKey(address));
  }
  return tables;
}

function openReleasedSave() {
  return openStrictSave(createReleasedStorage(), new ManualClock());
}

const STORED_TABLES = readStoredTables();
const listKeys = (table: string) => Object.keys(STORED_TABLES[table]);
const listFieldValues = (table: string, field: string): string[] =>
  listKeys(table).flatMap(key => STORED_TABLES[table][key][field]);

describe('a save of format 1', () => {
  test('opens with every field of every record', () => {
    expect(exportSave(openReleasedSave()).tables).toMatchObject(migrateTables(STORED_TABLES, 1));
  });

  test('keeps its finished story', () => {
    expect(getEndingStatus(openReleasedSave())).toBe('finished');
  });

  test('keeps its queued score', () => {
    expect(openReleasedSave().getMeta().queuedScores).toMatchObject([{ game: 'kana', score: 210 }]);
  });

  test('opens as a cloud save too', () => {
    expect(parseSnapshot({ format: 1, tables: STORED_TABLES })).toEqual(
      exportSave(openReleasedSave()),
    );
  });
});

// The save is a complete playthrough, so it refers to every id of the first release.
describe('the content still has every released', () => {
  test('item', () => {
    expect(listKeys('items').filter(itemId => !hasItem(itemId))).toEqual([]);
  });

  test('written character', () => {
    expect(listKeys('glyphInk').filter(glyph => !hasGlyph(glyph))).toEqual([]);
  });

  test('object', () => {
    const objectIds = listKeys('cities')
      .flatMap(cityId => getCity(cityId).districtIds)
      .flatMap(districtId => getDistrict(districtId).objects)
      .map(object => object.id);
    const releasedIds = listFieldValues('cityFacts', 'foundObjectIds');
    expect(releasedIds.filter(id => !objectIds.includes(id))).toEqual([]);
  });

  test.each([
    ['city', listKeys('cities'), getCity],
    ['quest', listKeys('quests'), getQuest],
    ['sign', listKeys('signInk'), getSign],
    ['conversation', listFieldValues('cityFacts', 'finishedConversationIds'), getConversation],
    ['lesson', listFieldValues('cityFacts', 'finishedLessonIds'), getLesson],
  ])('%s', (_kind, releasedIds, getContent) => {
    expect(releasedIds.map(id => getContent(id).id)).toEqual(releasedIds);
  });
});
