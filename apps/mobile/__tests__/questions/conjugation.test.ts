import type { ConjugationForm, WordItem } from '../../src/data/types';
import { buildQuestion } from '../../src/game/questions/buildQuestion';
import { isCorrectResponse } from '../../src/game/questions/grading';
import { createWord } from '../support/items';
import { createContext, createGrammar, KANA_IDS } from './fixtures';

const EAT = createWord('食べる', 'たべる', 'to eat', 'ichidan-verb');
const GO = createWord('行く', 'いく', 'to go', 'godan-verb');
const DO = createWord('する', 'する', 'to do', 'suru-verb');
const EXIST = createWord('ある', 'ある', 'to exist', 'godan-verb');
const KNOW = createWord('知る', 'しる', 'to know', 'godan-verb');
const GOOD = createWord('いい', 'いい', 'good', 'i-adjective');
const PRETTY = createWord('きれい', 'きれい', 'pretty', 'na-adjective');

function askForm(word: WordItem, form: ConjugationForm, collectedIds = [...KANA_IDS, word.id]) {
  const grammar = createGrammar({ taughtForms: [{ form, partsOfSpeech: [word.partOfSpeech] }] });
  const context = createContext(collectedIds, { catalog: [word] });
  return buildQuestion(grammar, ['grammar-conjugation'], context);
}

test.each<[string, WordItem, ConjugationForm, boolean]>([
  ['tabemasu', EAT, 'polite', true],
  ['taberu', EAT, 'polite', false],
  ['itte', GO, 'te', true],
  ['iite', GO, 'te', false],
  ['tabeteimasu', EAT, 'progressive', true],
  ['tabete iru', EAT, 'progressive', true],
  ['dekimasu', DO, 'potential', true],
  ['ikanakereba narimasen', GO, 'nakereba', true],
  ['ikanakereba ikemasen', GO, 'nakereba', true],
  ['yokatta', GOOD, 'past', true],
  ['yoku arimasen', GOOD, 'polite-negative', true],
  ['kirei dewa arimasen', PRETTY, 'polite-negative', true],
])('"%s" is graded as a conjugation', (text, word, form, expected) => {
  const question = askForm(word, form);
  expect(question && isCorrectResponse(question, { format: 'typing', text })).toBe(expected);
});

test.each<[ConjugationForm, WordItem]>([
  ['potential', EXIST],
  ['progressive', EXIST],
  ['nagara', GO],
  ['polite', KNOW],
])('the %s form is not asked of a word for which it is unidiomatic', (form, word) => {
  expect(askForm(word, form)).toBeNull();
});

test('a word that is not collected is not conjugated', () => {
  expect(askForm(EAT, 'polite', KANA_IDS)).toBeNull();
});

test('a form is asked only of the parts of speech that it was taught for', () => {
  const grammar = createGrammar({ taughtForms: [{ form: 'te', partsOfSpeech: ['i-adjective'] }] });
  const context = createContext([...KANA_IDS, EAT.id], { catalog: [EAT] });
  expect(buildQuestion(grammar, ['grammar-conjugation'], context)).toBeNull();
});
