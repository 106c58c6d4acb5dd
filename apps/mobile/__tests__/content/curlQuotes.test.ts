import { curlProseQuotes } from '../../scripts/content/output/curlQuotes';

test('prose gets typographic quotes and apostrophes', () => {
  expect(curlProseQuotes('hint', `It's "up", not "red".`)).toBe('It’s “up”, not “red”.');
});

test('each string of a list is converted', () => {
  expect(curlProseQuotes('steps', ["Fumi's", { id: 1 }])).toEqual(['Fumi’s', { id: 1 }]);
});

test('romaji keeps its straight apostrophe', () => {
  expect(curlProseQuotes('romaji', "sen'en")).toBe("sen'en");
});
