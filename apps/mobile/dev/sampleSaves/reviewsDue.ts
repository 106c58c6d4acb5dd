/** A player who has cleared three cities, with items in every box, a streak and reviews due. */
import { createSeededRandom } from '../../scripts/seededRandom';
import { BOX_INTERVALS_MS } from '../../src/game/review/schedule';
import { pickRandom } from '../../src/lib/random';
import { addDays, DAY_MS, formatLocalDate, formatTimestamp } from '../../src/lib/time';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { playStory } from '../playStory';
import { populateSave as populateNewPlayer } from './newPlayer';

const SEED = 5;
const STREAK_DAY_COUNT = 12;
const OVERDUE_SHARE = 0.06;
const WEAK_SHARE = 0.08;
/** Drawn from evenly, so that most items are in the middle boxes. */
const BOXES = [1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5, 5];
const NEW_ITEM_COUNT = 6;
const WEAK_RESULTS = [true, false, false, true, false];

export function populateSave(save: SaveStore): void {
  populateNewPlayer(save);
  playStory(save, { until: { cityId: 'kanazawa' } });
  const random = createSeededRandom(SEED);
  const now = save.getNow();

  for (const progress of [...save.getTable('items').values()].slice(0, -NEW_ITEM_COUNT)) {
    const box = pickRandom(BOXES, random);
    const dueOffset = random() * (random() < OVERDUE_SHARE ? -DAY_MS : BOX_INTERVALS_MS[box]);
    const isWeak = box === 1 && random() < WEAK_SHARE;
    const lastResults = isWeak ? WEAK_RESULTS : new Array<boolean>(box).fill(true);
    const correct = lastResults.filter(Boolean).length;
    save.putRecord('items', progress.itemId, {
      ...progress,
      box,
      dueAt: formatTimestamp(isWeak ? now : now + dueOffset),
      correct,
      wrong: lastResults.length - correct,
      lastResults,
    });
  }

  for (let dayCount = 1; dayCount <= STREAK_DAY_COUNT; dayCount++) {
    save.putRecord('dailyTotals', addDays(formatLocalDate(now), -dayCount), {
      correct: 40 + Math.floor(random() * 30),
      wrong: dayCount + Math.floor(random() * 8),
    });
  }
}
