/** Picks the one lexeme that a written word stands for, and the grammar that its form needs. */
import { findFormGrammar, isBound, listFormSteps, type FormStep } from '../lexicon/forms';
import type { Lexeme, Vocabulary } from '../lexicon/types';
import { isGrammarSelected } from '../lexicon/vocabulary';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { matchesLexeme, type PatternRole, type Slot } from './matchPatterns';
import { createToken, type ResolvedToken } from './resolvedToken';
import { resolveNumber } from './resolveNumber';
import type { Chunk } from './splitSentence';

const NAME_SUFFIXES = ['さん', 'ちゃん', 'くん', '君', '様', '先生'];

function getSelector({ kind, word }: Lexeme): string {
  return word?.key ?? word?.spelling ?? kind;
}

function listSteps({ word, forms }: Lexeme): FormStep[] {
  return word ? listFormSteps(word.partOfSpeech, forms) : [];
}

/** Keeps the preferred lexemes, or all of them when none is preferred. */
function preferLexemes(lexemes: Lexeme[], isPreferred: (lexeme: Lexeme) => boolean): Lexeme[] {
  const preferred = lexemes.filter(isPreferred);
  return preferred.length > 0 ? preferred : lexemes;
}

export function listHomographs(chunk: Chunk, vocabulary: Vocabulary): Lexeme[] {
  return (vocabulary.lexemesBySpelling.get(chunk.text) ?? []).filter(
    lexeme => lexeme.reading === (chunk.reading ?? lexeme.reading),
  );
}

function takesSuffix({ kind, word }: Lexeme): boolean {
  return (
    kind === 'name' ||
    kind === 'number' ||
    word?.partOfSpeech === 'noun' ||
    word?.partOfSpeech === 'pronoun'
  );
}

/** Drops the homographs that the neighbouring words rule out. */
function filterByContext(
  lexemes: Lexeme[],
  chunk: Chunk,
  previousLexemes: Lexeme[],
  nextText: string,
): Lexeme[] {
  const expectedKind = NAME_SUFFIXES.includes(nextText) ? 'name' : 'word';
  const sameKindLexemes = preferLexemes(lexemes, lexeme => lexeme.kind === expectedKind);
  const maySuffix = previousLexemes.some(takesSuffix);
  return preferLexemes(sameKindLexemes, ({ word }) =>
    word?.partOfSpeech === 'suffix'
      ? maySuffix
      : word?.partOfSpeech !== 'counter' || (maySuffix && chunk.joinsPrevious),
  );
}

export function createSlots(node: OutlineNode, chunks: Chunk[], vocabulary: Vocabulary): Slot[] {
  const slots: Slot[] = [];
  chunks.forEach((chunk, index) => {
    const homographs = listHomographs(chunk, vocabulary);
    const lexemes = homographs.length > 0 ? homographs : resolveNumber(node, chunk, vocabulary);
    const selected = lexemes.filter(lexeme => getSelector(lexeme) === chunk.selector);
    if (selected.length > 0) {
      slots.push({ chunk, candidates: selected, grammarSelector: null });
    } else {
      const previousLexemes = slots.at(-1)?.candidates ?? [];
      const candidates = filterByContext(lexemes, chunk, previousLexemes, chunks[index + 1]?.text);
      slots.push({ chunk, candidates, grammarSelector: chunk.selector });
    }
  });
  return slots;
}

/** Resolves a selector that tags a word with a grammar point outside any pattern: 借りた#clause. */
function resolveTag(node: OutlineNode, selector: string, vocabulary: Vocabulary): string[] {
  const grammarIds = [...vocabulary.grammarByKey.values()]
    .filter(grammar => isGrammarSelected(grammar, selector, vocabulary))
    .map(grammar => grammar.id);
  if (grammarIds.length !== 1) {
    reportError(node, `The selector #${selector} fits ${grammarIds.length} grammar points.`);
    return [];
  }
  return grammarIds;
}

function chooseLexeme(node: OutlineNode, candidates: Lexeme[], vocabulary: Vocabulary): Lexeme {
  const [best, ...others] = preferLexemes(candidates, lexeme =>
    listSteps(lexeme).every(step => findFormGrammar(vocabulary, step)),
  ).sort((left, right) => left.forms.length - right.forms.length);
  const alternatives = others.filter(
    other =>
      other.reading !== best.reading ||
      (other.word !== best.word && other.forms.length === best.forms.length),
  );
  if (alternatives.length > 0) {
    const isHomophone = alternatives.some(lexeme => lexeme.reading === best.reading);
    const options = [best, ...alternatives].map(lexeme =>
      isHomophone
        ? `${lexeme.spelling}#${getSelector(lexeme)}`
        : `${lexeme.spelling}(${lexeme.reading})`,
    );
    const optionList = [...new Set(options)].join(' or ');
    reportError(node, `"${best.spelling}" is ambiguous. Write ${optionList}.`);
  }
  return best;
}

export function resolveLexeme(
  node: OutlineNode,
  slot: Slot,
  roles: PatternRole[],
  vocabulary: Vocabulary,
  allowsUntaughtForms: boolean,
): ResolvedToken {
  const candidates = preferLexemes(slot.candidates, candidate =>
    roles.every(role => matchesLexeme(role.element, candidate)),
  );
  const lexeme = chooseLexeme(node, candidates, vocabulary);
  const formGrammarIds = listSteps(lexeme).flatMap(step => {
    const grammar = findFormGrammar(vocabulary, step);
    const isPartOfPattern = roles.some(
      ({ element }) => element.kind === 'form' && element.form === step.form,
    );
    if (!grammar && !isPartOfPattern && !allowsUntaughtForms) {
      reportError(
        node,
        `"${lexeme.spelling}" needs "forms: ${step.form} | ${step.partOfSpeech}", which no grammar point has up to this city.`,
      );
    }
    return grammar?.id ?? [];
  });
  const patternGrammarIds =
    slot.grammarSelector !== null && roles.length === 0
      ? resolveTag(node, slot.grammarSelector, vocabulary)
      : roles.map(role => role.grammarId);
  return createToken(lexeme, {
    kind: lexeme.kind === 'filler' ? 'word' : lexeme.kind,
    itemId: lexeme.word?.id ?? null,
    forms: lexeme.forms,
    grammarIds: [...new Set([...formGrammarIds, ...patternGrammarIds])],
    gloss: lexeme.gloss,
    numeralIds: lexeme.numeralIds ?? [],
    startsPhrase: lexeme.kind === 'number' || !isBound(lexeme.word?.partOfSpeech),
  });
}
