/** Parses the generated JSON one table at a time, so that start-up parses only what it shows. */
import { createLazy } from '../lib/lazy';
import { CITY_JSON, SHARED_JSON, TOKEN_JSON } from './generated/content';
import { parseTable } from './parseTable';
import { getCityId } from './recordIds';
import type { CityTables, SharedTables } from './types/cityData';

type CityRecord<Name extends keyof CityTables> = CityTables[Name][number];

export function createSharedTable<Name extends keyof SharedTables>(
  name: Name,
): () => SharedTables[Name] {
  return createLazy(() => parseTable(SHARED_JSON[name], TOKEN_JSON));
}

/** Returns a function that gives one city's records by id. An unknown city has none. */
export function createCityTable<Name extends keyof CityTables>(
  name: Name,
): (cityId: string) => ReadonlyMap<string, CityRecord<Name>> {
  const tablesByCityId = new Map<string, Map<string, CityRecord<Name>>>();
  return cityId => {
    let table = tablesByCityId.get(cityId);
    if (!table) {
      const records = parseTable<CityRecord<Name>[]>(CITY_JSON[cityId]?.[name] ?? '[]', TOKEN_JSON);
      table = new Map(records.map(record => [record.id, record]));
      tablesByCityId.set(cityId, table);
    }
    return table;
  };
}

/** Returns a getter for records whose id is `<city>.<key>`. It throws on an unknown id. */
export function createRecordGetter<Name extends keyof CityTables>(
  name: Name,
  getTable = createCityTable(name),
): (id: string) => CityRecord<Name> {
  return id => {
    const record = getTable(getCityId(id)).get(id);
    if (!record) {
      throw new RangeError(`The content has no id "${id}" among its ${name}`);
    }
    return record;
  };
}
