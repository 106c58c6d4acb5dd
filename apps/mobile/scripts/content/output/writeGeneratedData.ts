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
  const lineIndexesByItemId: Record<string, number[]> = {};
  cities
    .flatMap(({ tables }) => tables.lines)
    .forEach((line, lineIndex) => {
      for (const itemId of line.itemIds) {
        lineIndexesByItemId[itemId] ??= [];
        lineIndexesByItemId[itemId].push(lineIndex);
      }
    });
  return {
    cities: cities.map(({ city }) => city),
    cityIdsByItemId: items.map(item => [item.id, item.cityId]),
    lineIndexesByItemId,
    letter,
    ending: cities.findLast(({ ending }) => ending !== null)?.ending ?? null,
  };
}

/** Each table, line and example becomes a JSON string, so that importing the module builds no object graph. */
function createContentModule(content: CompiledContent): string {
  const serializer = new TableSerializer();
  const sharedJson = serializer.stringifyTables(createSharedTables(content));
  const cityJson: Record<string, object> = {};
  const lineJson = {};
  const exampleJson = {};
  const stringifyRecords = (records: { id: string }[]): object =>
    serializer.stringifyTables(Object.fromEntries(records.map(record => [record.id, record])));
  for (const { city, tables } of content.cities) {
    const { lines, examples, ...otherTables } = tables;
    cityJson[city.id] = serializer.stringifyTables(otherTables);
    Object.assign(lineJson, stringifyRecords(lines));
    Object.assign(exampleJson, stringifyRecords(examples));
  }
  return [
    'type JsonTables = Record<string, string>;',
    `export const SHARED_JSON: JsonTables = ${JSON.stringify(sharedJson, null, 2)};`,
    `export const CITY_JSON: Record<string, JsonTables | undefined> = ${JSON.stringify(cityJson, null, 2)};`,
    `export const LINE_JSON: JsonTables = ${JSON.stringify(lineJson, null, 2)};`,
    `export const EXAMPLE_JSON: JsonTables = ${JSON.stringify(exampleJson, null, 2)};`,
    `export const POOL_JSON: string[] = ${JSON.stringify(serializer.listPoolJson(), null, 2)};`,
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
