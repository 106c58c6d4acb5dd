/** Read-only access to the built story. Every `get` function throws on an unknown id. */
import { createCityTable, createRecordGetter, createSharedTable } from './contentTables';
import type { City, Ending } from './types';

/** In route order. */
export const listCities = createSharedTable('cities');
export const getLetter = createSharedTable('letter');
export const getDistrict = createRecordGetter('districts');
export const getCharacter = createRecordGetter('characters');
export const getConversation = createRecordGetter('conversations');
export const getCityLines = createCityTable('lines');
export const getLine = createRecordGetter('lines', getCityLines);
export const getCityLessons = createCityTable('lessons');
export const getLesson = createRecordGetter('lessons', getCityLessons);
export const getSign = createRecordGetter('signs');
export const getQuest = createRecordGetter('quests');
export const getBoss = createRecordGetter('bosses');

const findEnding = createSharedTable('ending');

export function getCity(id: string): City {
  const city = listCities().find(candidate => candidate.id === id);
  if (!city) {
    throw new RangeError(`The content has no id "${id}" among its cities`);
  }
  return city;
}

export function getEnding(): Ending {
  const ending = findEnding();
  if (!ending) {
    throw new RangeError('The content has no ending');
  }
  return ending;
}
