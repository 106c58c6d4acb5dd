/** The ending's record, status and actions. */
import { getLetter, listCities } from '../data/story';
import { listMissingItemIds } from '../game/story/letter';
import { formatTimestamp } from '../lib/time';
import { findUnheardStoryCity } from './boss';
import { collectItems } from './collection';
import type { SaveStore } from './save/SaveStore';
import { readCityProgress } from './story';
import type { TableRecord } from './tables';
import { SINGLETON_KEY } from './tables/fields';
import type { WrittenGlyphs } from './tables/story';

export function findEndingRecord(save: SaveStore): TableRecord<'ending'> | undefined {
  return save.getRecord('ending', SINGLETON_KEY);
}

export function recordEnding(save: SaveStore, replyIndex: number, inks: WrittenGlyphs): void {
  save.putRecord('ending', SINGLETON_KEY, { replyIndex, inks, at: formatTimestamp(save.getNow()) });
}

/** `pending` lasts from the last Master's story until the reply is written. */
export function getEndingStatus(save: SaveStore): 'locked' | 'pending' | 'finished' {
  const hasAllSeals = listCities().every(city => readCityProgress(save, city.id).sealEarned);
  if (!hasAllSeals || findUnheardStoryCity(save)) {
    return 'locked';
  }
  return findEndingRecord(save) ? 'finished' : 'pending';
}

/** Collects the letter's words that the player met and skipped, so that none of it is faint. */
export function collectLetterItems(save: SaveStore): void {
  const items = save.getTable('items');
  const tokens = getLetter().sentences.flatMap(sentence => sentence.tokens);
  collectItems(
    save,
    tokens.flatMap(token => listMissingItemIds(token, items)),
  );
}
