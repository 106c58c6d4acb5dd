/** Groups of characters that learners confuse, parsed on first use. */
import { createLazy } from '../lib/lazy';
import packedGroups from './generated/lookAlikes.json';
import { collectLookAlikes, hasMember } from './lookAlikeGroups';
import type { LookAlikeGroup } from './types/glyph';

export const listLookAlikeGroups = createLazy((): readonly LookAlikeGroup[] =>
  JSON.parse(packedGroups.json),
);

export function listLookAlikes(character: string): string[] {
  return collectLookAlikes(listLookAlikeGroups(), character);
}

/** What sets `character` apart from `otherCharacter`, in English. */
export function findLookAlikeTip(character: string, otherCharacter: string): string | undefined {
  return listLookAlikeGroups()
    .filter(group => hasMember(group, otherCharacter))
    .flatMap(group => group.members)
    .find(member => member.character === character)?.tip;
}
