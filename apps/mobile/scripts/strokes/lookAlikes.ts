/** Reads the authored look-alike groups. */
import { z } from 'zod';
import { collectLookAlikes } from '../../src/data/lookAlikeGroups';
import type { LookAlikeGroup } from '../../src/data/types/glyph';
import { createLazy } from '../../src/lib/lazy';
import { KANA_CHARACTERS } from './kanaStrokes';
import { readKanjiReferences } from './kanjidic';
import { readYamlContent } from './readYamlContent';

function isShippedCharacter(character: string): boolean {
  return KANA_CHARACTERS.includes(character) || readKanjiReferences().has(character);
}

const groupSchema = z
  .record(z.string(), z.string().min(1))
  .refine(tips => Object.keys(tips).length >= 2, 'a group needs at least 2 members')
  .refine(
    tips => Object.keys(tips).every(isShippedCharacter),
    'a member is not kana or jōyō kanji',
  );

export const readLookAlikeGroups = createLazy((): LookAlikeGroup[] =>
  readYamlContent('look-alikes.yaml', z.array(groupSchema)).map(tips => ({
    members: Object.entries(tips).map(([character, tip]) => ({ character, tip })),
  })),
);

export function readLookAlikes(character: string): string[] {
  return collectLookAlikes(readLookAlikeGroups(), character);
}
