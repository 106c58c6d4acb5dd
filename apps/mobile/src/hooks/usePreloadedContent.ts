/** Parses content tables soon after a screen opens, so that a later tap does not wait for them. */
import { getCityItems } from '../data/items';
import { listCities } from '../data/story';
import { forEachInSlices } from '../lib/slices';
import { useTimeout } from './useTimeout';

/** Lets the screen's transition finish first. */
const PRELOAD_DELAY_MS = 400;

export function usePreloadedItems(): void {
  useTimeout(() => forEachInSlices(listCities(), city => getCityItems(city.id)), PRELOAD_DELAY_MS);
}
