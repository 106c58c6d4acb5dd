/** Parses and indexes the EDICT dictionary. */
import { readFileSync } from 'node:fs';
import { toHiraganaScript, type WrittenForm } from '../../../src/game/language';
import { requireFile } from '../../system/debianPackages';

export interface EdictEntry extends WrittenForm {
  /** Parenthesized codes of all senses: `n`, `v5r`, `adj-i`, `uk`. */
  tags: string[];
}

/** Finds entries by spelling. A kana spelling also finds the entries that have it as their reading. */
export type EdictLookup = (spelling: string) => EdictEntry[];

const ENTRY_ROW = /^(\S+) (?:\[(\S+)\] )?(\/.*)$/gm;
const TAG_GROUP = /(?<=\()[a-z][a-z0-9,-]*(?=\))/g;

/** Marks an outdated or irregular reading, which a learner must not be taught. */
const NONSTANDARD_READING = /^\/(\(\w+\) )*\((ok|ik)\)/;

export function parseEdict(text: string): EdictLookup {
  const rowsByKey = new Map<string, (WrittenForm & { senses: string })[]>();
  for (const [, spelling, reading = spelling, senses] of text.matchAll(ENTRY_ROW)) {
    // EDICT writes Latin letters in full width (Ｔシャツ); the content does not.
    for (const key of new Set([spelling.normalize('NFKC'), reading])) {
      rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), { spelling, reading, senses }]);
    }
  }
  // A native word may be written in katakana (リンゴ).
  return query =>
    [...new Set([query, toHiraganaScript(query)])]
      .flatMap(key => rowsByKey.get(key) ?? [])
      .filter(({ senses }) => !NONSTANDARD_READING.test(senses))
      .map(({ senses, ...form }) => ({
        ...form,
        tags: (senses.match(TAG_GROUP) ?? []).flatMap(group => group.split(',')),
      }));
}

export function readEdict(): EdictLookup {
  const bytes = readFileSync(requireFile('/usr/share/edict/edict', 'edict'));
  return parseEdict(new TextDecoder('euc-jp').decode(bytes));
}
