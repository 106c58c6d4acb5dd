/** Parses content tables soon after a screen opens, so that a later tap does not wait for them. */
import { useEffect } from 'react';
import { getCityItems } from '../data/items';
import { getCityLines, listCities } from '../data/story';
import { forEachInSlices } from '../lib/slices';
import { useTimeout } from './useTimeout';

/** Lets the screen's transition finish first. */
const PRELOAD_DELAY_MS = 400;

export function usePreloadedItems(): void {
  useTimeout(() => forEachInSlices(listCities(), city => getCityItems(city.id)), PRELOAD_DELAY_MS);
}

export function usePreloadedLines(cityId: string): void {
  useEffect(() => {
    const timer = setTimeout(() => getCityLines(cityId), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cityId]);
}
