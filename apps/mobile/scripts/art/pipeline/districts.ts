/** Finds district drawings: `cities/<city>/<key>.ts` draws the district `<city>.<key>`. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getCityId } from '../../../src/data/recordIds';
import type { DistrictArt } from '../types';
import { DRAWINGS_DIRECTORY } from './paths';

/** `target` is a city id, a district id, or undefined for all districts. */
export function selectDistrictIds(target: string | undefined): string[] {
  const allIds = readdirSync(DRAWINGS_DIRECTORY).flatMap(cityId =>
    readdirSync(path.join(DRAWINGS_DIRECTORY, cityId))
      .filter(fileName => fileName.endsWith('.ts'))
      .map(fileName => `${cityId}.${path.basename(fileName, '.ts')}`),
  );
  const selectedIds = allIds.filter(id => [undefined, id, getCityId(id)].includes(target));
  if (selectedIds.length === 0) {
    throw new RangeError(`No drawing matches target "${target}". Districts: ${allIds.join(', ')}`);
  }
  return selectedIds;
}

export async function loadDistrictArt(districtId: string): Promise<DistrictArt> {
  const filePath = `${path.join(DRAWINGS_DIRECTORY, ...districtId.split('.'))}.ts`;
  const drawing: { drawDistrict: () => DistrictArt } = await import(pathToFileURL(filePath).href);
  return drawing.drawDistrict();
}
