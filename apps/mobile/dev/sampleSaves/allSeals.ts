/** A player who has found everything and earned all eight seals. */
import type { SaveStore } from '../../src/store/save/SaveStore';
import { playStory } from '../playStory';
import { populateSave as populateNewPlayer } from './newPlayer';

export function populateSave(save: SaveStore): void {
  populateNewPlayer(save);
  playStory(save, { seed: 1 });
}
