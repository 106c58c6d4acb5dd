/** Parses the generated JSON one table at a time, so that start-up parses only what it shows. */
import { createLazy } from '../lib/lazy';
import { CITY_JSON, POOL_JSON, SHARED_JSON } from './generated/content';
import { parseTable } from './parseTable';
import { getCityId } from './recordIds';
import type { CityTables, SharedTables } from './types/cityData';

export type CityTableName = Exclude<keyof CityTables, 'lines' | 'examples'>;
type CityRecord<Name extends CityTableName> = CityTables[Name][number];

export function throwUnknownId(id: string, tableName: string): never {
  throw new RangeError(`The content has no id "${id}" among its ${tableName}`);
}

export function createSharedTable<Name extends keyof SharedTables>(
  name: Name,
): () => SharedTables[Name] {
  return createLazy(() => parseTable(SHARED_JSON[name], POOL_JSON));
}

/** Returns a function that gives one city's records by id. An unknown city has none. */
export function createCityTable<Name extends CityTableName>(
  name: Name,
): (cityId: string) => ReadonlyMap<string, CityRecord<Name>> {
  const tablesByCityId = new Map<string, Map<string, CityRecord<Name>>>();
  return cityId => {
    let table = tablesByCityId.get(cityId);
    if (!table) {
      const records = parseTable<CityRecord<Name>[]>(CITY_JSON[cityId]?.[name] ?? '[]', POOL_JSON);
      table = new Map(records.map(record => [record.id, record]));
      tablesByCityId.set(cityId, table);
    }
    return table;
  };
}

/** Returns a getter for records whose id is `<city>.<key>`. It throws on an unknown id. */
export function createRecordGetter<Name extends CityTableName>(
  name: Name,
  getTable = createCityTable(name),
): (id: string) => CityRecord<Name> {
  return id => getTable(getCityId(id)).get(id) ?? throwUnknownId(id, name);
}

/** Like `createRecordGetter`, for a table that has a JSON string for each record. */
export function createSentenceGetter<Name extends 'lines' | 'examples'>(
  name: Name,
  jsonById: Record<string, string | undefined>,
): (id: string) => CityTables[Name][number] {
  const recordsById = new Map<string, CityTables[Name][number]>();
  return id => {
    const record =
      recordsById.get(id) ??
      parseTable<CityTables[Name][number]>(jsonById[id] ?? throwUnknownId(id, name), POOL_JSON);
    recordsById.set(id, record);
    return record;
  };
}
