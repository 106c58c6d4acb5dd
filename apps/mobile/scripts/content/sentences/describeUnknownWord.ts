/** Explains why a word of a sentence was not found, and how to fix it. */
import { COUNTERS } from '../../../src/game/language';
import type { Vocabulary } from '../lexicon/types';
import { suggestSimilar } from '../outline/suggestions';
import type { Chunk } from './splitSentence';

function listGrammarKeys(text: string, vocabulary: Vocabulary): string[] {
  const keys = vocabulary.patterns
    .filter(({ elements }) => elements.some(part => part.kind === 'text' && part.spelling === text))
    .map(pattern => pattern.grammar.key);
  return [...new Set(keys)];
}

/** Splits `text` into known words, longest first. */
function findSegmentation(text: string, vocabulary: Vocabulary): string[] | undefined {
  if (text === '') {
    return [];
  }
  for (let length = text.length; length > 0; length--) {
    const head = text.slice(0, length);
    const isKnown =
      vocabulary.lexemesBySpelling.has(head) || listGrammarKeys(head, vocabulary).length > 0;
    const tail = isKnown && findSegmentation(text.slice(length), vocabulary);
    if (tail) {
      return [head, ...tail];
    }
  }
  return undefined;
}

function suggestFix(text: string, vocabulary: Vocabulary): string {
  const lexemes = [...vocabulary.lexemesBySpelling.values()].flat();
  const homophone = lexemes.find(lexeme => lexeme.reading === text);
  if (homophone) {
    return ` If it is ${homophone.spelling}, write that spelling: the build shows it in kana.`;
  }
  const counter = COUNTERS.find(candidate => text.endsWith(candidate));
  if (counter && /^[\d一二三四五六七八九十百千万]/.test(text)) {
    return ` If it is a number, words.txt needs ${counter} as a counter.`;
  }
  const segments = findSegmentation(text, vocabulary);
  if (segments) {
    return ` Did you mean "${segments.join(' ')}"?`;
  }
  const spellings = [...vocabulary.lexemesBySpelling.keys()];
  const sameInitialSpellings = spellings.filter(spelling => spelling[0] === text[0]);
  return suggestSimilar(text, sameInitialSpellings) || ' Add it to words.txt or names.txt.';
}

export function describeUnknownWord({ text, reading }: Chunk, vocabulary: Vocabulary): string {
  const homographs = vocabulary.lexemesBySpelling.get(text);
  if (homographs) {
    const readings = [...new Set(homographs.map(lexeme => lexeme.reading))];
    return `"${text}" is read ${readings.join(' or ')}, not ${reading}. "also" adds a reading.`;
  }
  const grammarKeys = listGrammarKeys(text, vocabulary);
  if (grammarKeys.length > 0) {
    const options = grammarKeys.map(key => `${text}#${key}`).join(' or ');
    return `"${text}" matches no grammar point here. Write ${options}.`;
  }
  const laterLexicon = vocabulary.laterLexicons.find(({ lexemes }) =>
    lexemes.some(lexeme => lexeme.spelling === text),
  );
  return laterLexicon
    ? `"${text}" is not taught until ${laterLexicon.cityId}.`
    : `Unknown word "${text}".${suggestFix(text, vocabulary)}`;
}
