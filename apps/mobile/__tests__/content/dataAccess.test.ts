import {
  findGlyphItem,
  findItem,
  getExample,
  getItem,
  hasItem,
  listItems,
  listLineIdsUsingItem,
} from '../../src/data/items';
import { getCharacter, getCity, getDistrict, getLine, listCities } from '../../src/data/story';

function listAllLines() {
  return listCities()
    .flatMap(city => city.districtIds.map(getDistrict))
    .flatMap(district => district.characterIds.map(getCharacter))
    .flatMap(character => character.dialogueIds.map(getLine));
}

afterEach(() => jest.restoreAllMocks());

test('each of the eight cities opens after the one before it', () => {
  const cities = listCities();
  expect(cities.map(city => city.unlockAfterCityId)).toEqual([
    null,
    ...cities.slice(0, 7).map(city => city.id),
  ]);
});

test('every item that a line uses exists', () => {
  const itemIds = listAllLines().flatMap(line => line.itemIds);
  expect(itemIds).not.toEqual([]);
  expect(itemIds.filter(id => !hasItem(id))).toEqual([]);
});

test('every example id resolves', () => {
  const exampleIds = listItems().flatMap(item => item.exampleIds);
  expect(exampleIds.map(id => getExample(id).id)).toEqual(exampleIds);
});

test('the teaching line of a grammar point is listed first', () => {
  const [lineId] = listLineIdsUsingItem('grammar:desu');
  expect(getLine(lineId).newItemIds).toContain('grammar:desu');
});

test('a kana is found by its glyph', () => {
  expect(findGlyphItem('あ')).toBe(getItem('kana:あ'));
});

test('findItem returns undefined for an unknown id', () => {
  expect(findItem('word:missing')).toBeUndefined();
});

test.each([
  ['getItem', getItem],
  ['getCity', getCity],
  ['getLine', getLine],
])('%s names an unknown id in its error', (_name, getRecord) => {
  expect(() => getRecord('nowhere.missing')).toThrow('"nowhere.missing"');
});

test('importing the data and listing the cities parses one table', () => {
  jest.isolateModules(() => {
    const parseSpy = jest.spyOn(JSON, 'parse');
    require('../../src/data/items');
    require('../../src/data/story').listCities();
    expect(parseSpy).toHaveBeenCalledTimes(1);
  });
});
