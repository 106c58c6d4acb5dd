/** Read-only access to the built story. Every `get` function throws on an unknown id. */
import {
  createCityTable,
  createRecordGetter,
  createSentenceGetter,
  createSharedTable,
  throwUnknownId,
} from './contentTables';
import { LINE_JSON } from './generated/content';
import type { City, Ending } from './types';

/** In route order. */
export const listCities = createSharedTable('cities');
export const getLetter = createSharedTable('letter');
export const getDistrict = createRecordGetter('districts');
export const getCharacter = createRecordGetter('characters');
export const getConversation = createRecordGetter('conversations');
export const getLine = createSentenceGetter('lines', LINE_JSON);
export const getCityLessons = createCityTable('lessons');
export const getLesson = createRecordGetter('lessons', getCityLessons);
export const getSign = createRecordGetter('signs');
export const getQuest = createRecordGetter('quests');
export const getBoss = createRecordGetter('bosses');

const findEnding = createSharedTable('ending');

export function getCity(id: string): City {
  return listCities().find(city => city.id === id) ?? throwUnknownId(id, 'cities');
}

export function getEnding(): Ending {
  const ending = findEnding();
  if (!ending) {
    throw new RangeError('The content has no ending');
  }
  return ending;
}
