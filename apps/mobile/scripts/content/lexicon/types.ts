/** The words, names and grammar points that sentences are resolved against. */
import type { ConjugationForm, GrammarItem, PartOfSpeech } from '../../../src/data/types';
import type { WrittenForm } from '../../../src/game/language';
import type { OutlineNode } from '../outline/parseOutline';

export interface LexiconEntry {
  id: string;
  cityId: string;
  node: OutlineNode;
}

export interface WordEntry extends LexiconEntry, WrittenForm {
  partOfSpeech: PartOfSpeech;
  /** Tells homographs apart: `kata` in 方#kata. A counter or suffix has its part of speech. */
  key: string | null;
  flags: string[];
  alternativeForms: WrittenForm[];
}

/** A kana or a kanji. */
export interface GlyphEntry extends LexiconEntry {
  glyph: string;
}

export interface GrammarEntry extends LexiconEntry {
  key: string;
  taughtForms: GrammarItem['taughtForms'];
}

export interface CityLexicon {
  cityId: string;
  kana: GlyphEntry[];
  kanji: GlyphEntry[];
  words: WordEntry[];
  grammar: GrammarEntry[];
  lexemes: Lexeme[];
}

/** One interpretation of a written word: a form of a dictionary word, a number, a name or a filler. */
export interface Lexeme extends WrittenForm {
  kind: 'word' | 'number' | 'name' | 'filler';
  /** For a number, its counter. */
  word: WordEntry | null;
  forms: ConjugationForm[];
  gloss: string | null;
  numeralIds?: string[];
}

export type PatternElement =
  | { kind: 'form'; form: ConjugationForm }
  | { kind: 'word'; wordIds: string[] }
  | ({ kind: 'text' } & WrittenForm);

export interface GrammarPattern {
  grammar: GrammarEntry;
  elements: PatternElement[];
  /** The pattern applies only where the sentence selects its grammar point: か#or. */
  requiresSelector: boolean;
}

/** What the sentences of one city may use: its own lexicon and those of earlier cities. */
export interface Vocabulary {
  lexemesBySpelling: Map<string, Lexeme[]>;
  words: WordEntry[];
  grammarByKey: Map<string, GrammarEntry>;
  /** Longest first. */
  patterns: GrammarPattern[];
  /** Out of scope. Error messages refer to them. */
  laterLexicons: CityLexicon[];
}
