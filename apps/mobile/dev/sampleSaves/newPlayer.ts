/** A player who has just made an avatar. */
import { DEFAULT_AVATAR } from '../../src/data/avatar';
import { createProfile } from '../../src/store/profile';
import type { SaveStore } from '../../src/store/save/SaveStore';

export function populateSave(save: SaveStore): void {
  createProfile(save, {
    displayName: 'Robin',
    avatar: DEFAULT_AVATAR,
    difficulty: 'easy',
    locale: 'en',
  });
}
