import { extractSentenceKeywords, hasAnyKeyword } from '../../src/game/questions/meanings';

test('a meaning that is only a stop word is found in a sentence', () => {
  expect(
    hasAnyKeyword({ meanings: ['one (thing)'] }, extractSentenceKeywords('One plum, please.')),
  ).toBe(true);
});

test('a stop word inside a longer meaning does not match a sentence', () => {
  expect(hasAnyKeyword({ meanings: ['to eat'] }, extractSentenceKeywords('I go to Kyoto.'))).toBe(
    false,
  );
});
