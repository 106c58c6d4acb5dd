/** Finds the grammar patterns in a sentence. The longest pattern wins. */
import { listFormSteps } from '../lexicon/forms';
import type { GrammarPattern, Lexeme, PatternElement, Vocabulary } from '../lexicon/types';
import { isGrammarSelected } from '../lexicon/vocabulary';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import type { Chunk } from './splitSentence';

/** A chunk with the lexemes that it may stand for. */
export interface Slot {
  chunk: Chunk;
  candidates: Lexeme[];
  /** The chunk's selector, unless that selected a lexeme. */
  grammarSelector: string | null;
}

/** The part that one slot plays in a matched pattern. */
export interface PatternRole {
  grammarId: string;
  element: PatternElement;
}

interface PatternMatch {
  pattern: GrammarPattern;
  startIndex: number;
  endIndex: number;
}

export function matchesLexeme(element: PatternElement, { word, forms }: Lexeme): boolean {
  if (word === null || element.kind === 'text') {
    return false;
  }
  return element.kind === 'word'
    ? element.wordIds.includes(word.id)
    : listFormSteps(word.partOfSpeech, forms).at(-1)?.form === element.form;
}

function matchesSlot(element: PatternElement, { chunk, candidates }: Slot): boolean {
  if (element.kind !== 'text') {
    return candidates.some(lexeme => matchesLexeme(element, lexeme));
  }
  return chunk.text === element.spelling && (chunk.reading ?? element.reading) === element.reading;
}

function matchesAt(
  pattern: GrammarPattern,
  slots: Slot[],
  startIndex: number,
  vocabulary: Vocabulary,
): boolean {
  const { grammar, elements, requiresSelector } = pattern;
  if (!elements.every((element, offset) => matchesSlot(element, slots[startIndex + offset]))) {
    return false;
  }
  // Any selector on a text element counts, so that し#する opts out of the particle し.
  const selectors = elements.flatMap((element, offset) => {
    const { chunk, grammarSelector } = slots[startIndex + offset];
    return (element.kind === 'text' ? chunk.selector : grammarSelector) ?? [];
  });
  return (
    selectors.every(selector => isGrammarSelected(grammar, selector, vocabulary)) &&
    (selectors.length > 0 || !requiresSelector)
  );
}

function listMatches(slots: Slot[], vocabulary: Vocabulary): PatternMatch[] {
  const matches: PatternMatch[] = [];
  for (const pattern of vocabulary.patterns) {
    const { length } = pattern.elements;
    for (let startIndex = 0; startIndex + length <= slots.length; startIndex++) {
      if (matchesAt(pattern, slots, startIndex, vocabulary)) {
        matches.push({ pattern, startIndex, endIndex: startIndex + length });
      }
    }
  }
  return matches;
}

function containsMatch(outer: PatternMatch, inner: PatternMatch): boolean {
  return outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex;
}

function checkAmbiguity(node: OutlineNode, text: string, sameSpanMatches: PatternMatch[]): void {
  const keys = new Set(sameSpanMatches.map(match => match.pattern.grammar.key));
  if (keys.size > 1) {
    const options = [...keys].map(key => `${text}#${key}`).join(' or ');
    reportError(node, `"${text}" has several grammar points. Write ${options}.`);
  }
}

/** Returns the roles of each slot. */
export function matchPatterns(
  node: OutlineNode,
  slots: Slot[],
  vocabulary: Vocabulary,
): PatternRole[][] {
  const roles = slots.map((): PatternRole[] => []);
  const matches = listMatches(slots, vocabulary);
  const acceptedMatches: PatternMatch[] = [];
  for (const match of matches) {
    const { pattern, startIndex, endIndex } = match;
    const isTextTaken = roles
      .slice(startIndex, endIndex)
      .some(slotRoles => slotRoles.some(role => role.element.kind === 'text'));
    if (isTextTaken || acceptedMatches.some(accepted => containsMatch(accepted, match))) {
      continue;
    }
    checkAmbiguity(
      node,
      slots[endIndex - 1].chunk.text,
      matches.filter(other => containsMatch(match, other) && containsMatch(other, match)),
    );
    acceptedMatches.push(match);
    pattern.elements.forEach((element, offset) =>
      roles[startIndex + offset].push({ grammarId: pattern.grammar.id, element }),
    );
  }
  return roles;
}
