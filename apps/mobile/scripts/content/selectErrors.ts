/** Chooses and orders the errors that a run reports. */
import type { ContentError } from './outline/parseOutline';

/** Returns the distinct errors of the shared files and of `cityIds`, by file and line. */
export function selectErrors(errors: ContentError[], cityIds: string[]): ContentError[] {
  const distinctErrors = new Map(errors.map(error => [JSON.stringify(error), error])).values();
  return [...distinctErrors]
    .filter(({ file }) => {
      const cityId = /\/cities\/([^/]+)\//.exec(file)?.[1];
      return cityId === undefined || cityIds.includes(cityId);
    })
    .sort((left, right) => left.file.localeCompare(right.file) || left.line - right.line);
}
