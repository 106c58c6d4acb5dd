/** Parses content tables soon after a screen opens, so that a later tap does not wait for them. */
import { getCityItems } from '../data/items';
import { listKanjiReferences } from '../data/kanjiReference';
import { listCities } from '../data/story';
import { forEachInSlices } from '../lib/slices';
import { useTimeout } from './useTimeout';

/** Lets the screen's transition finish first. */
export const PRELOAD_DELAY_MS = 400;

export function usePreloadedItems(): void {
  useTimeout(() => forEachInSlices(listCities(), city => getCityItems(city.id)), PRELOAD_DELAY_MS);
}

export function usePreloadedKanji(): void {
  useTimeout(listKanjiReferences, PRELOAD_DELAY_MS);
}
