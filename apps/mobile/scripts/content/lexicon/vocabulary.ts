/** Indexes the lexicons that are in scope for one city. */
import { CONJUGATION_FORMS } from '../../../src/data/types';
import { listChildren, parseOption } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { describeUnknown } from '../outline/suggestions';
import { getWrittenForm, parseChunk, splitSentence, type Chunk } from '../sentences/splitSentence';
import type {
  CityLexicon,
  GrammarEntry,
  GrammarPattern,
  Lexeme,
  LexiconEntry,
  PatternElement,
  Vocabulary,
  WordEntry,
} from './types';

export function listEntries({ kana, kanji, words, grammar }: CityLexicon): LexiconEntry[] {
  return [...kana, ...words, ...kanji, ...grammar];
}

/** The entries that the city's required quests teach, and that later cities rely on. */
export function listRequiredEntries(lexicon: CityLexicon): LexiconEntry[] {
  const words = lexicon.words.filter(word => !word.flags.includes('optional'));
  return listEntries({ ...lexicon, words });
}

/** A selector is a whole key or, failing that, a hyphenated part: `time` selects `ni-time`. */
export function isGrammarSelected(
  { key }: GrammarEntry,
  selector: string,
  { grammarByKey }: Vocabulary,
): boolean {
  return grammarByKey.has(selector) ? key === selector : `-${key}-`.includes(`-${selector}-`);
}

function filterWords(words: WordEntry[], chunk: Chunk): WordEntry[] {
  const homographs = words.filter(
    word => word.spelling === chunk.text && word.reading === (chunk.reading ?? word.reading),
  );
  const selectedWords = homographs.filter(word => word.key === chunk.selector);
  return selectedWords.length > 0 ? selectedWords : homographs;
}

/** Resolves a dictionary form outside a sentence, such as the word of a scene object. */
export function resolveWordId(node: OutlineNode, source: string, vocabulary: Vocabulary): string {
  const words = filterWords(vocabulary.words, parseChunk(source));
  if (words.length === 0) {
    const spellings = vocabulary.words.map(word => word.spelling);
    reportError(node, describeUnknown('word', source, spellings));
  } else if (words.length > 1) {
    reportError(node, `"${source}" is ambiguous. Add its (reading) or #key.`);
  }
  return words[0]?.id ?? '';
}

function parseElement(node: OutlineNode, chunk: Chunk, words: WordEntry[]): PatternElement {
  if (chunk.text.startsWith('~')) {
    return {
      kind: 'form',
      form: parseOption(node, 'form', chunk.text.slice(1), CONJUGATION_FORMS),
    };
  }
  const wordIds = filterWords(words, chunk).map(word => word.id);
  return wordIds.length > 0
    ? { kind: 'word', wordIds }
    : { kind: 'text', ...getWrittenForm(node, chunk) };
}

function parsePatterns(grammar: GrammarEntry, words: WordEntry[]): GrammarPattern[] {
  return listChildren(grammar.node, 'match').flatMap(node => {
    const chunks = splitSentence(node.fields[0]);
    const elements = chunks.map(chunk => parseElement(node, chunk, words));
    const requiresSelector = chunks.some(
      chunk => chunk.selector !== null && filterWords(words, chunk)[0]?.key !== chunk.selector,
    );
    // Lets a sentence select one part of a pattern that it interrupts: が#suki とても 好き.
    const partialPatterns = elements
      .filter(element => element.kind === 'text')
      .map(element => ({ grammar, elements: [element], requiresSelector: true }));
    return [{ grammar, elements, requiresSelector }, ...partialPatterns];
  });
}

/** Returns one vocabulary per lexicon, in route order. */
export function createVocabularies(lexicons: CityLexicon[], sharedNames: Lexeme[]): Vocabulary[] {
  const patterns: GrammarPattern[] = [];
  return lexicons.map((lexicon, cityIndex) => {
    const scope = lexicons.slice(0, cityIndex + 1);
    const words = scope.flatMap(city => city.words);
    const lexemesBySpelling = new Map<string, Lexeme[]>();
    for (const lexeme of [...sharedNames, ...scope.flatMap(city => city.lexemes)]) {
      // Latest first, so that a city's own name overrides an earlier one.
      const homographs = lexemesBySpelling.get(lexeme.spelling) ?? [];
      lexemesBySpelling.set(lexeme.spelling, [lexeme, ...homographs]);
    }
    patterns.push(...lexicon.grammar.flatMap(grammar => parsePatterns(grammar, words)));
    return {
      lexemesBySpelling,
      words,
      grammarByKey: new Map(scope.flatMap(city => city.grammar).map(entry => [entry.key, entry])),
      patterns: [...patterns].sort((left, right) => right.elements.length - left.elements.length),
      laterLexicons: lexicons.slice(cityIndex + 1),
    };
  });
}
