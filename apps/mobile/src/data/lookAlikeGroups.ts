/** Queries on look-alike groups. Imports no generated data, so build scripts can use it. */
import type { LookAlikeGroup } from './types/glyph';

export function hasMember(group: LookAlikeGroup, character: string): boolean {
  return group.members.some(member => member.character === character);
}

/** The other members of every group that contains `character`. */
export function collectLookAlikes(groups: readonly LookAlikeGroup[], character: string): string[] {
  const characters = groups
    .filter(group => hasMember(group, character))
    .flatMap(group => group.members.map(member => member.character));
  return [...new Set(characters)].filter(other => other !== character);
}
