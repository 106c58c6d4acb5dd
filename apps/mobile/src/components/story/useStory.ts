/** Subscribes a component to one city's part of the save. */
import { useShallow } from 'zustand/react/shallow';
import type { CityProgress } from '../../game/story/cities';
import type { CityFacts } from '../../game/story/facts';
import { useSaveSelector } from '../../hooks/useSave';
import { getCityFacts, readCityProgress } from '../../store/story';

export function useCityFacts(cityId: string): CityFacts {
  return useSaveSelector(save => getCityFacts(save, cityId));
}

export function useCityProgress(cityId: string): CityProgress {
  return useSaveSelector(useShallow(save => readCityProgress(save, cityId)));
}
