/** Checks a word's spelling, reading and conjugation class against EDICT. */
import type { PartOfSpeech } from '../../../src/data/types';
import { toHiraganaScript, type WrittenForm } from '../../../src/game/language';
import type { EdictEntry, EdictLookup } from './edict';

export interface AuthoredWord extends WrittenForm {
  /** Null for the example word of a kana. */
  partOfSpeech: PartOfSpeech | null;
  /** The author acknowledges that EDICT lacks the word. */
  isUnlisted: boolean;
}

const CONJUGATING_TAGS = new Map<PartOfSpeech, RegExp>([
  ['godan-verb', /^v5/],
  ['ichidan-verb', /^v1/],
  ['suru-verb', /^vs-[is]$/],
  ['kuru-verb', /^vk$/],
  ['i-adjective', /^adj-ix?$/],
  ['na-adjective', /^adj-na$/],
]);

const INVARIABLE_TAG = /^(n|n-\w+|pn|num|ctr|adv|adv-to|adj-(no|pn|f)|conj|int|exp|prt|pref|suf)$/;

/** EDICT lists 勉強する as the noun 勉強 with the tag `vs`. */
function listSuruVerbEntries(spelling: string, lookUp: EdictLookup): EdictEntry[] {
  if (!spelling.endsWith('する')) {
    return [];
  }
  return lookUp(spelling.replace(/する$/, ''))
    .filter(noun => noun.tags.includes('vs'))
    .map(noun => ({ spelling, reading: `${noun.reading}する`, tags: ['vs-i'] }));
}

function findClassError(partOfSpeech: PartOfSpeech, tags: string[]): string | null {
  const hasTag = (pattern: RegExp): boolean => tags.some(tag => pattern.test(tag));
  const listedClasses = [...CONJUGATING_TAGS]
    .filter(([, pattern]) => hasTag(pattern))
    .map(([name]) => name);
  const isConsistent = CONJUGATING_TAGS.has(partOfSpeech)
    ? listedClasses.includes(partOfSpeech)
    : listedClasses.length === 0 || hasTag(INVARIABLE_TAG) || partOfSpeech === 'expression';
  return isConsistent
    ? null
    : `is marked ${partOfSpeech}, but EDICT lists it as ${listedClasses.join(' or ') || 'a word that does not conjugate'}.`;
}

function describeMismatch(word: AuthoredWord, entries: EdictEntry[]): string | null {
  const matches = entries.filter(
    entry => toHiraganaScript(entry.reading) === toHiraganaScript(word.reading),
  );
  if (word.isUnlisted) {
    return matches.length > 0 ? 'is in EDICT. Remove its "unlisted" flag.' : null;
  }
  if (entries.length === 0) {
    return 'is not in EDICT. Correct the spelling, or flag the word "unlisted".';
  }
  if (matches.length === 0) {
    return `has another reading in EDICT: ${entries.map(entry => entry.reading).join(', ')}.`;
  }
  const tags = matches.flatMap(entry => entry.tags);
  return word.partOfSpeech === null ? null : findClassError(word.partOfSpeech, tags);
}

/** Returns an error message, or null if EDICT confirms `word`. */
export function checkWord(word: AuthoredWord, lookUp: EdictLookup): string | null {
  const entries = [...lookUp(word.spelling), ...listSuruVerbEntries(word.spelling, lookUp)];
  const mismatch = describeMismatch(word, entries);
  return mismatch === null ? null : `${word.spelling} (${word.reading}) ${mismatch}`;
}
