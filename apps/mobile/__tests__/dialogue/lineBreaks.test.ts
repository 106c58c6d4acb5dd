import fc from 'fast-check';
import type { Token } from '../../src/data/types';
import { groupIntoPhrases } from '../../src/game/dialogue/lineBreaks';
import { getTokenText } from '../../src/game/dialogue/spelling';
import { buildPunctuation, buildToken } from './fixtures';

const CAT = buildToken('ねこ');
const COPULA = buildToken('です', 'です', { startsPhrase: false });

const anyTokens = fc
  .array(fc.constantFrom(CAT, COPULA, ...Array.from('。、！？…「」', buildPunctuation)))
  .map(tokens => [CAT, ...tokens]);

function listClusterTexts(tokens: Token[]) {
  return groupIntoPhrases(tokens).map(phrase =>
    phrase.map(cluster => cluster.map(index => getTokenText(tokens[index])).join('')),
  );
}

test('a copula stays in the phrase of its noun', () => {
  expect(listClusterTexts([CAT, COPULA, buildPunctuation('。'), CAT])).toEqual([
    ['ねこ', 'です。'],
    ['ねこ'],
  ]);
});

test('an opening bracket stays with the word after it', () => {
  const tokens = [CAT, buildPunctuation('、'), buildPunctuation('「'), CAT, buildPunctuation('」')];
  expect(listClusterTexts(tokens)).toEqual([['ねこ、'], ['「ねこ」']]);
});

test('no row can start with closing punctuation', () => {
  const property = fc.property(anyTokens, tokens => {
    expect(
      listClusterTexts(tokens)
        .flat()
        .filter(text => /^[。、！？…」]/.test(text)),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('grouping keeps every token, in order', () => {
  const property = fc.property(anyTokens, tokens => {
    expect(groupIntoPhrases(tokens).flat(2)).toEqual([...tokens.keys()]);
  });
  fc.assert(property, { seed: 1 });
});
