import fc from 'fast-check';
import { getItem, listItems } from '../../src/data/items';
import { buildDictionaryIndex, searchDictionary } from '../../src/game/dictionary/searchIndex';
import { conjugate, listFormChains } from '../../src/game/language';
import { createWord } from '../support/items';

const FIXTURE_ITEMS = [
  createWord('消しゴム', 'けしゴム', 'eraser'),
  createWord('フライパン', 'フライパン', 'frying pan'),
  createWord('パンダ', 'パンダ', 'panda'),
  createWord('パン', 'パン', 'bread (a loaf)'),
  createWord('食べ物', 'たべもの', 'food; things to eat'),
  createWord('食べる', 'たべる', 'to eat', 'ichidan-verb'),
  createWord('行く', 'いく', 'to go', 'godan-verb'),
  createWord('来る', 'くる', 'to come', 'kuru-verb'),
  createWord('いい', 'いい', 'good', 'i-adjective'),
  createWord('北', 'きた', 'north'),
  { ...createWord('何', 'なん', 'what'), alternativeReadings: ['なに'] },
  getItem('kanji:大'),
  getItem('grammar:desu'),
];

async function searchFixture(input: string) {
  return searchDictionary(await buildDictionaryIndex(FIXTURE_ITEMS), input).map(item => item.jp);
}

test.each([
  ['keshigomu', '消しゴム'],
  ['ﾊﾟﾝ', 'パン'],
  ['ぱん', 'パン'],
  ['To Eat', '食べる'],
  ['食べました', '食べる'],
  ['tabemashita', '食べる'],
  ['tabemash', '食べる'],
  ['行って', '行く'],
  ['konai', '来る'],
  ['yokatta', 'いい'],
  ['nani', '何'],
  ['dai', '大'],
  ['desu', 'です'],
])('%s finds %s first', async (input, expected) => {
  expect((await searchFixture(input))[0]).toBe(expected);
});

test.each(['(', '\\', '%'])('%s matches nothing', async input => {
  expect(await searchFixture(input)).toEqual([]);
});

test('a whole match comes before a prefix, and a prefix before a substring', async () => {
  expect(await searchFixture('パン')).toEqual(['パン', 'パンダ', 'フライパン']);
});

test('a dictionary form comes before a conjugated form that sounds the same', async () => {
  expect(await searchFixture('kita')).toEqual(['北', '来る']);
});

test('an ending alone does not find the regular verbs', async () => {
  expect(await searchFixture('ました')).not.toContain('食べる');
});

test('any text gives results without repeats', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })),
      async input => {
        const results = await searchFixture(input);
        return new Set(results).size === results.length;
      },
    ),
    { seed: 1 },
  );
});

test('every item of the story is found by its spelling, romaji and first meaning', async () => {
  const failedInputs: string[] = [];
  for (const item of listItems()) {
    const index = await buildDictionaryIndex([item]);
    const inputs = [item.jp, item.romaji, item.meanings[0]];
    failedInputs.push(...inputs.filter(input => searchDictionary(index, input).length === 0));
  }
  expect(failedInputs).toEqual([]);
});

test('a word of the story is found by any of its forms', async () => {
  const words = listItems()
    .filter(item => item.kind === 'word')
    .filter(word => listFormChains(word.partOfSpeech).length > 0);
  const index = await buildDictionaryIndex(words);
  fc.assert(
    fc.property(fc.constantFrom(...words), fc.nat(), (word, chainIndex) => {
      const chains = listFormChains(word.partOfSpeech);
      const form = conjugate({ ...word, spelling: word.jp }, chains[chainIndex % chains.length]);
      return [form.spelling, form.reading].every(input =>
        searchDictionary(index, input).includes(word),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
