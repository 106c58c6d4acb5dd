/** On Hard, one test can cover the rest of a city's kana lessons, so that a reader takes it once. */
import { getItem } from '../../data/items';
import { getCityLessons } from '../../data/story';
import type { Lesson } from '../../data/types';

function teachesKana({ itemIds, derivedItemIds }: Lesson): boolean {
  return derivedItemIds.length > 0 || itemIds.some(itemId => getItem(itemId).kind === 'kana');
}

/** The kana lessons that follow `lesson` in its city. Empty if `lesson` teaches no kana. */
export function listLaterKanaLessons(lesson: Lesson): Lesson[] {
  const kanaLessons = [...getCityLessons(lesson.cityId).values()].filter(teachesKana);
  const index = kanaLessons.findIndex(({ id }) => id === lesson.id);
  return index === -1 ? [] : kanaLessons.slice(index + 1);
}
