/** The state of each city on the route. Reads no city's script, so the map can use it at start-up. */
import { listCities } from '../../data/story';
import type { City } from '../../data/types';

export const CITY_STATES = ['locked', 'open', 'cleared'] as const;

export interface CityProgress {
  cityId: string;
  state: (typeof CITY_STATES)[number];
  bossAttempts: number;
  sealEarned: boolean;
  percentDone: number;
  /** The district that the player was last in; null before they have moved. */
  districtId: string | null;
}

type CityProgressTable = ReadonlyMap<string, CityProgress>;

/** Returns the initial progress for a city that has no record yet. A reached city is never locked. */
export function getCityProgress(city: City, table: CityProgressTable): CityProgress {
  const isOpen =
    city.unlockAfterCityId === null || table.get(city.unlockAfterCityId)?.state === 'cleared';
  const progress: CityProgress = table.get(city.id) ?? {
    cityId: city.id,
    state: 'locked',
    bossAttempts: 0,
    sealEarned: false,
    percentDone: 0,
    districtId: null,
  };
  return isOpen && progress.state === 'locked' ? { ...progress, state: 'open' } : progress;
}

export function listReachedCities(table: CityProgressTable): City[] {
  return listCities().filter(city => getCityProgress(city, table).state !== 'locked');
}

/** The furthest city that is not locked. */
export function getCurrentCity(table: CityProgressTable): City {
  const reached = listReachedCities(table);
  return reached[reached.length - 1];
}

export function findNextCity(cityId: string): City | undefined {
  return listCities().find(city => city.unlockAfterCityId === cityId);
}
