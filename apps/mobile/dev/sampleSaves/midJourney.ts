/** A player with four seals, who is about to arrive in Kyoto. */
import type { SaveStore } from '../../src/store/save/SaveStore';
import { playStory } from '../playStory';
import { populateSave as populateNewPlayer } from './newPlayer';

export function populateSave(save: SaveStore): void {
  populateNewPlayer(save);
  playStory(save, { until: { cityId: 'kyoto' }, seed: 1 });
}
