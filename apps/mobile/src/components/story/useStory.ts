/** Subscribes a component to one city's part of the save. */
import type { City } from '../../data/types';
import { getCityProgress, type CityProgress } from '../../game/story/cities';
import type { CityFacts } from '../../game/story/facts';
import { useSaveSelector, useTable } from '../../hooks/useSave';
import { getCityFacts } from '../../store/story';

export function useCityFacts(cityId: string): CityFacts {
  return useSaveSelector(save => getCityFacts(save, cityId));
}

export function useCityProgress(city: City): CityProgress {
  return getCityProgress(city, useTable('cities'));
}
