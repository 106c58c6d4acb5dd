/** Read-only access to the built words, kana, kanji and grammar points. */
import { createLazy } from '../lib/lazy';
import {
  createCityTable,
  createSentenceGetter,
  createSharedTable,
  throwUnknownId,
} from './contentTables';
import { EXAMPLE_JSON, LINE_JSON } from './generated/content';
import { getGlyphItemId } from './itemIds';
import { listCities } from './story';
import type { Item, KanaItem, KanjiItem } from './types';

export const getCityItems = createCityTable('items');
const getCityIdsByItemId = createLazy(() => new Map(createSharedTable('cityIdsByItemId')()));
const getLineIndexesByItemId = createSharedTable('lineIndexesByItemId');
const listLineIds = createLazy(() => Object.keys(LINE_JSON));

export const getExample = createSentenceGetter('examples', EXAMPLE_JSON);

/** In teaching order. The first call parses the items of every city. */
export const listItems = createLazy((): Item[] =>
  listCities().flatMap(city => Array.from(getCityItems(city.id).values())),
);

/** Parses no items, so it is cheap enough to filter a save's ids at start-up. */
export function hasItem(id: string): boolean {
  return getCityIdsByItemId().has(id);
}

export function findItem(id: string): Item | undefined {
  const cityId = getCityIdsByItemId().get(id);
  return cityId === undefined ? undefined : getCityItems(cityId).get(id);
}

export function getItem(id: string): Item {
  return findItem(id) ?? throwUnknownId(id, 'items');
}

/** Returns undefined for a character that the story does not teach. */
export function findGlyphItem(glyph: string): KanaItem | KanjiItem | undefined {
  const item = findItem(getGlyphItemId('kana', glyph)) ?? findItem(getGlyphItemId('kanji', glyph));
  return item && isGlyphItem(item) ? item : undefined;
}

/** Lists the lines that use a word or grammar point, in story order: the teaching line is first. */
export function listLineIdsUsingItem(itemId: string): string[] {
  return (getLineIndexesByItemId()[itemId] ?? []).map(lineIndex => listLineIds()[lineIndex]);
}

/** A kana or a kanji: one character that can be written. */
export function isGlyphItem(item: Item): item is KanaItem | KanjiItem {
  return item.kind === 'kana' || item.kind === 'kanji';
}
