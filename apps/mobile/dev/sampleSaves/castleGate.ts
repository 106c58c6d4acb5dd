/** A player at Tokyo's open castle gate. */
import type { SaveStore } from '../../src/store/save/SaveStore';
import { playStory } from '../playStory';
import { populateSave as populateNewPlayer } from './newPlayer';

export function populateSave(save: SaveStore): void {
  populateNewPlayer(save);
  playStory(save, { until: { gateCityId: 'tokyo' } });
}
