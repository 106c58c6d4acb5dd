/** Writes the compiled content to src/data/generated/. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Item } from '../../../src/data/types';
import type { SharedTables } from '../../../src/data/types/cityData';
import { writePictureData } from '../../pictures/writePictureData';
import { GENERATED_DATA_DIRECTORY } from '../../system/paths';
import { writeFileIfChanged } from '../../system/writeFileIfChanged';
import { getClipPath } from '../../voice/speechRequest';
import type { CompiledContent } from '../compileFiles';
import { TableSerializer } from './TableSerializer';

const OUTPUT_PATH_FROM_ROOT = 'apps/mobile/src/data/generated';

function createSharedTables({ cities, letter }: CompiledContent): SharedTables {
  const items = cities.flatMap(({ tables }) => tables.items);
  const lineIdsByItemId = new Map<string, string[]>();
  for (const line of cities.flatMap(({ tables }) => tables.lines)) {
    for (const itemId of line.itemIds) {
      lineIdsByItemId.set(itemId, [...(lineIdsByItemId.get(itemId) ?? []), line.id]);
    }
  }
  return {
    cities: cities.map(({ city }) => city),
    cityIdsByItemId: items.map(item => [item.id, item.cityId]),
    lineIdsByItemId: [...lineIdsByItemId],
    letter,
    ending: cities.findLast(({ ending }) => ending !== null)?.ending ?? null,
  };
}

/** Each table becomes a JSON string, so that importing the module builds no object graph. */
function createContentModule(content: CompiledContent): string {
  const serializer = new TableSerializer();
  const sharedJson = serializer.stringifyTables(createSharedTables(content));
  const cityJson = Object.fromEntries(
    content.cities.map(({ city, tables }) => [city.id, serializer.stringifyTables(tables)]),
  );
  return [
    'type JsonTables = Record<string, string>;',
    `export const SHARED_JSON: JsonTables = ${JSON.stringify(sharedJson, null, 2)};`,
    `export const CITY_JSON: Record<string, JsonTables | undefined> = ${JSON.stringify(cityJson, null, 2)};`,
    `export const TOKEN_JSON: string[] = ${JSON.stringify(serializer.listTokenJson(), null, 2)};`,
  ].join('\n');
}

function createClipModule({ speechRequests }: CompiledContent): string {
  const rows = [...new Set(speechRequests.map(getClipPath))].map(
    clipPath =>
      `  '${clipPath}': require('${path.posix.relative(OUTPUT_PATH_FROM_ROOT, clipPath)}'),`,
  );
  return ['export const CLIP_ASSETS = {', ...rows, '};'].join('\n');
}

function getPictureName(item: Item): string | null {
  return item.kind === 'kana' ? item.exampleWord.illustration : item.illustration;
}

export function writeGeneratedData(content: CompiledContent): void {
  const modules = {
    'content.ts': createContentModule(content),
    'clipAssets.js': createClipModule(content),
    'clipAssets.d.ts': 'export const CLIP_ASSETS: Record<string, number>;',
  };
  mkdirSync(GENERATED_DATA_DIRECTORY, { recursive: true });
  for (const [fileName, text] of Object.entries(modules)) {
    writeFileIfChanged(path.join(GENERATED_DATA_DIRECTORY, fileName), `${text}\n`);
  }
  const items = content.cities.flatMap(({ tables }) => tables.items);
  writePictureData(items.flatMap(item => getPictureName(item) ?? []));
}
