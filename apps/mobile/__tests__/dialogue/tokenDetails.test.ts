import { getItem } from '../../src/data/items';
import { getTokenDetails } from '../../src/game/dialogue/tokenDetails';
import { buildToken } from './fixtures';

const WORD = getItem('word:駅');
const COPULA = getItem('grammar:desu');

test('a word in its dictionary form has its own clip', () => {
  const details = getTokenDetails(buildToken(WORD.jp, WORD.reading, { itemId: WORD.id }));
  expect(details).toMatchObject({
    category: 'noun',
    item: WORD,
    audio: WORD.audio,
    dictionaryWord: null,
  });
});

test('a token read differently from its entry gives that entry, and not its clip', () => {
  const entry = getItem('word:何');
  const details = getTokenDetails(buildToken('何', 'なに', { itemId: entry.id }));
  expect(details).toMatchObject({ dictionaryWord: entry, audio: null });
});

test('a copula links to its grammar card once', () => {
  const token = buildToken('です', 'です', { itemId: COPULA.id, grammarIds: [COPULA.id] });
  expect(getTokenDetails(token)).toMatchObject({ category: 'grammar', grammarPoints: [COPULA] });
});

test('a name has a gloss and nothing to collect', () => {
  const token = buildToken('ふみ', 'ふみ', { kind: 'name', gloss: 'Fumi' });
  expect(getTokenDetails(token)).toMatchObject({ category: 'name', meaning: 'Fumi', item: null });
});
