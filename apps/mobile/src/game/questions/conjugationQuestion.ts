/** Asks for a form that a grammar point teaches, of a word that the player has collected. */
import type { ConjugationForm, GrammarItem, WordItem } from '../../data/types';
import { shuffleArray } from '../../lib/random';
import { conjugateWord, isIdiomaticForm } from './idiomaticForms';
import { createWordText, hasCollected, hasCollectedGlyphs, listItemsOfKind } from './knowledge';
import { getMeaningLabel } from './meanings';
import type { QuestionContext, TypingBody } from './types';

/** The story teaches these with their polite ending: 食べたいです, 食べています, 食べられます. */
const POLITE_FIRST_FORMS: ConjugationForm[] = ['tai', 'progressive', 'potential'];

/** Other correct endings of a form, as replacements of the one that `conjugate` gives. */
const ENDING_VARIANTS: [RegExp, string][] = [
  [/(く|じゃ)(ない|なかった)$/, '$1$2です'],
  [/(く|じゃ)ないです$/, '$1ありません'],
  [/(く|じゃ)なかったです$/, '$1ありませんでした'],
  [/じゃ(な|あり)/, 'では$1'],
  [/じゃ(な|あり)/, 'でわ$1'],
  [/なければ$/, 'なければなりません'],
  [/なければ$/, 'なければならない'],
  [/なければ$/, 'なければいけません'],
  [/なければ$/, 'なければいけない'],
];

function listAcceptedReadings(word: WordItem, form: ConjugationForm): string[] {
  const chains: ConjugationForm[][] = POLITE_FIRST_FORMS.includes(form)
    ? [[form, 'polite'], [form]]
    : [[form]];
  const readings = new Set(chains.map(chain => conjugateWord(word, chain).reading));
  for (const [pattern, replacement] of ENDING_VARIANTS) {
    [...readings].forEach(reading => readings.add(reading.replace(pattern, replacement)));
  }
  return [...readings];
}

export function buildConjugation(
  grammar: GrammarItem,
  context: QuestionContext,
): TypingBody | null {
  const tasks = grammar.taughtForms.flatMap(({ form, partsOfSpeech }) =>
    listItemsOfKind('word', context)
      .filter(word => partsOfSpeech.includes(word.partOfSpeech))
      .filter(word => hasCollected(word.id, context) && isIdiomaticForm(word, form))
      .map(word => ({ word, form })),
  );
  const task = shuffleArray(tasks, context.random).find(({ word, form }) =>
    hasCollectedGlyphs('kana', listAcceptedReadings(word, form)[0], context),
  );
  if (!task) {
    return null;
  }
  const { word, form } = task;
  return {
    format: 'typing',
    prompt: { japanese: createWordText(word, context), english: getMeaningLabel(word), form },
    acceptedReadings: listAcceptedReadings(word, form),
    script: 'hiragana',
  };
}
