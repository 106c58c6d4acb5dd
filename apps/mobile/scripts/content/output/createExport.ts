/** Flattens the compiled content into the object that proofreaders and checks work from. */
import type { City, Item } from '../../../src/data/types';
import type { CityTables } from '../../../src/data/types/cityData';
import { readStrokePaths } from '../../strokes/kanjivg';
import type { CompiledContent } from '../compileFiles';

interface ContentExport extends Pick<
  CityTables,
  'characters' | 'lines' | 'examples' | 'quests' | 'bosses'
> {
  cities: City[];
  items: (Item & { strokePaths: string[] })[];
}

function listStrokePaths(item: Item): string[] {
  return item.kind === 'kana' || item.kind === 'kanji' ? readStrokePaths(item.jp) : [];
}

export function createExport(content: CompiledContent): ContentExport {
  const cityTables = content.cities.map(({ tables }) => tables);
  return {
    cities: content.cities.map(({ city }) => city),
    characters: cityTables.flatMap(tables => tables.characters),
    lines: cityTables.flatMap(tables => tables.lines),
    items: cityTables
      .flatMap(tables => tables.items)
      .map(item => ({ ...item, strokePaths: listStrokePaths(item) })),
    examples: cityTables.flatMap(tables => tables.examples),
    quests: cityTables.flatMap(tables => tables.quests),
    bosses: cityTables.flatMap(tables => tables.bosses),
  };
}
