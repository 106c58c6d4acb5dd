/** Chooses and orders the errors that a run reports. */
import type { ContentError } from './outline/parseOutline';

/** Returns the distinct errors outside the directories of `skippedCityIds`, by file and line. */
export function selectErrors(errors: ContentError[], skippedCityIds: string[]): ContentError[] {
  const distinctErrors = new Map(errors.map(error => [JSON.stringify(error), error])).values();
  return [...distinctErrors]
    .filter(({ file }) => !skippedCityIds.some(cityId => file.includes(`/cities/${cityId}/`)))
    .sort((left, right) => left.file.localeCompare(right.file) || left.line - right.line);
}
