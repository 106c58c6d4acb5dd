/** Creating and changing the profile. */
import { v4 as createUuid } from 'uuid';
import { hasFuriganaByDefault } from '../game/difficulty';
import { formatTimestamp } from '../lib/time';
import type { SaveStore } from './save/SaveStore';
import { SINGLETON_KEY } from './tables/fields';
import type { Profile } from './tables/profile';

export type NewProfile = Pick<Profile, 'displayName' | 'avatar' | 'difficulty' | 'locale'>;
type ProfileChanges = Partial<
  Omit<Profile, 'id' | 'isFuriganaOverridden' | 'createdAt' | 'updatedAt'>
>;

export function findProfile(save: SaveStore): Profile | undefined {
  return save.getRecord('profile', SINGLETON_KEY);
}

export function hasProfile(save: SaveStore): boolean {
  return findProfile(save) !== undefined;
}

export function getProfile(save: SaveStore): Profile {
  const profile = findProfile(save);
  if (!profile) {
    throw new Error('getProfile: the save has no profile');
  }
  return profile;
}

export function createProfile(save: SaveStore, fields: NewProfile): void {
  const timestamp = formatTimestamp(save.getNow());
  save.putRecord('profile', SINGLETON_KEY, {
    ...fields,
    id: createUuid(),
    furigana: hasFuriganaByDefault(fields.difficulty),
    isFuriganaOverridden: false,
    voiceVolume: 1,
    isWritingReviewEnabled: true,
    reminderTime: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

export function updateProfile(save: SaveStore, changes: ProfileChanges): void {
  const profile = { ...getProfile(save), ...changes, updatedAt: formatTimestamp(save.getNow()) };
  if (changes.furigana !== undefined) {
    profile.isFuriganaOverridden = true;
  }
  if (!profile.isFuriganaOverridden) {
    profile.furigana = hasFuriganaByDefault(profile.difficulty);
  }
  save.putRecord('profile', SINGLETON_KEY, profile);
}
