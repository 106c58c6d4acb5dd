/** A player who has answered Fumi's letter. */
import type { SaveStore } from '../../src/store/save/SaveStore';
import { completeEnding } from '../playStory';
import { populateSave as populateAllSeals } from './allSeals';

export function populateSave(save: SaveStore): void {
  populateAllSeals(save);
  completeEnding(save);
}
