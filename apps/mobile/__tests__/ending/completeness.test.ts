/** The minimum size of the game, counted from the built content. */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createCityTable, type CityTableName } from '../../src/data/contentTables';
import { EXAMPLE_JSON, LINE_JSON } from '../../src/data/generated/content';
import { getExample, listItems } from '../../src/data/items';
import { getCityId } from '../../src/data/recordIds';
import { getBoss, getCharacter, getCity, getLine, listCities } from '../../src/data/story';
import type { Item, ItemKind, Sentence } from '../../src/data/types';
import { toHiraganaScript } from '../../src/game/language';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../../..');
const MODERN_HIRAGANA =
  'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわをん' +
  'がぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽゃゅょっ';
const SET_PIECE_STAGES = {
  odawara: 'coins',
  nagoya: 'menu',
  kanazawa: 'room',
  kyoto: 'streets',
  osaka: 'comedy',
  himeji: 'clinic',
  kumamoto: 'gifts',
};

function listRecords<Name extends CityTableName>(name: Name, cities = listCities()) {
  const getTable = createCityTable(name);
  return cities.flatMap(city => [...getTable(city.id).values()]);
}

function listLines(cities = listCities()) {
  return Object.keys(LINE_JSON)
    .filter(id => cities.some(city => city.id === getCityId(id)))
    .map(getLine);
}

function listItemsTaughtBy(kind: ItemKind, lastCityId: string): Item[] {
  const { order } = getCity(lastCityId);
  return listItems().filter(item => item.kind === kind && getCity(item.cityId).order <= order);
}

function countVoiced(sentences: Sentence[]) {
  return sentences.filter(({ audio }) => existsSync(path.join(REPOSITORY_DIRECTORY, audio))).length;
}

describe('the whole game', () => {
  const lines = listLines();
  const people = listRecords('characters').filter(({ sameAsId }) => sameAsId === null);

  test.each([
    [580, 'word'],
    [60, 'grammar'],
    [170, 'kanji'],
  ] as const)('teaches %i %s items', (minCount, kind) => {
    expect(listItemsTaughtBy(kind, 'kumamoto').length).toBeGreaterThanOrEqual(minCount);
  });

  test('teaches all 103 N5 kanji before Himeji', () => {
    const kanji = listItemsTaughtBy('kanji', 'osaka');
    expect(kanji.filter(({ jlptLevel }) => jlptLevel === 'N5').length).toBe(103);
  });

  test.each(['hiragana', 'katakana'])('teaches all modern %s by the end of Nagoya', script => {
    const taughtKana = listItemsTaughtBy('kana', 'nagoya')
      .filter(({ tags }) => tags.includes(script))
      .map(({ jp }) => toHiraganaScript(jp));
    expect([...MODERN_HIRAGANA].filter(kana => !taughtKana.includes(kana))).toEqual([]);
  });

  test('teaches no kana after Nagoya', () => {
    expect(listItemsTaughtBy('kana', 'kumamoto').length).toBe(
      listItemsTaughtBy('kana', 'nagoya').length,
    );
  });

  test('has 700 different voiced examples', () => {
    const examplesByReading = new Map(
      Object.keys(EXAMPLE_JSON)
        .map(getExample)
        .map(example => [example.furigana, example]),
    );
    expect(countVoiced([...examplesByReading.values()])).toBeGreaterThanOrEqual(700);
  });

  test('has 1,720 voiced lines', () => {
    expect(countVoiced(lines)).toBeGreaterThanOrEqual(1720);
  });

  test('has lines that are 90 % unique', () => {
    expect(new Set(lines.map(line => line.furigana)).size / lines.length).toBeGreaterThanOrEqual(
      0.9,
    );
  });

  test('has 304 people', () => {
    expect(people.length).toBeGreaterThanOrEqual(304);
  });

  test.each(['name', 'portrait'] as const)('has no two people with the same %s', field => {
    expect(new Set(people.map(person => person[field])).size).toBe(people.length);
  });
});

describe.each(listCities())('$name', city => {
  const quests = listRecords('quests', [city]);
  const people = listRecords('characters', [city]).filter(({ sameAsId }) => sameAsId === null);

  test.each([
    [4, 'districts', city.districtIds.length],
    [38, 'new people', people.length],
    [215, 'voiced lines', countVoiced(listLines([city]))],
    [5, 'required quests', quests.filter(quest => !quest.hidden).length],
    [2, 'hidden quests', quests.filter(quest => quest.hidden).length],
    [3, 'signs', listRecords('signs', [city]).length],
  ])('has %i %s', (minCount, _name, count) => {
    expect(count).toBeGreaterThanOrEqual(minCount);
  });

  test('has a Grand Master of its own', () => {
    expect(getCharacter(getBoss(city.bossId).characterId)).toMatchObject({
      cityId: city.id,
      sameAsId: null,
    });
  });
});

test.each(Object.entries(SET_PIECE_STAGES))('%s has the set piece "%s"', (cityId, stage) => {
  const stages = listLines([getCity(cityId)]).flatMap(({ activity }) =>
    activity?.kind === 'set-piece' ? activity.round.stage : [],
  );
  expect(stages).toContain(stage);
});
