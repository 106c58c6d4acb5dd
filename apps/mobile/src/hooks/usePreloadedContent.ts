/** Prepares content soon after a screen opens, so that a later tap does not wait for it. */
import { hasGlyph } from '../data/glyphs';
import { getCityItems } from '../data/items';
import { getReferencesByCharacter } from '../data/kanjiReference';
import { listCities } from '../data/story';
import { toRomaji } from '../game/language';
import { getModel } from '../game/strokes';
import { getModelInk } from '../game/writing/modelInk';
import { forEachInSlices } from '../lib/slices';
import { useTimeout } from './useTimeout';

/** Lets the screen's transition finish first. */
export const PRELOAD_DELAY_MS = 400;

export function usePreloadedItems(): void {
  useTimeout(() => forEachInSlices(listCities(), city => getCityItems(city.id)), PRELOAD_DELAY_MS);
}

/** wanakana builds its table on the first conversion. */
export function usePreloadedRomaji(): void {
  useTimeout(() => toRomaji('あ'), PRELOAD_DELAY_MS);
}

export function usePreloadedKanji(): void {
  useTimeout(getReferencesByCharacter, PRELOAD_DELAY_MS);
}

/** Builds the ink that shows each of `glyphs`, and the model that grades it. */
export function usePreloadedGlyphs(glyphs: readonly string[]): void {
  function preloadGlyph(glyph: string): void {
    getModelInk(glyph);
    getModel(glyph);
  }
  useTimeout(() => forEachInSlices(glyphs.filter(hasGlyph), preloadGlyph), PRELOAD_DELAY_MS);
}
