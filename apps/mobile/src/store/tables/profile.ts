/** The player's profile and settings. */
import { z } from 'zod';
import { DIFFICULTIES, OUTFIT_COLORS } from '../../data/types';
import { LOCALES } from '../../i18n/locales';
import { countSchema, timestampSchema } from './fields';

const profileSchema = z.object({
  id: z.uuid(),
  displayName: z.string().min(1),
  avatar: z.object({
    hair: countSchema,
    face: countSchema,
    outfit: countSchema,
    color: z.enum(OUTFIT_COLORS),
    skin: countSchema,
    hairColor: countSchema,
  }),
  difficulty: z.enum(DIFFICULTIES),
  furigana: z.boolean(),
  /** Set once the player changes furigana, so that a change of difficulty leaves it alone. */
  isFuriganaOverridden: z.boolean(),
  locale: z.enum(LOCALES),
  voiceVolume: z.number().min(0).max(1),
  isWritingReviewEnabled: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const PROFILE_TABLES = {
  profile: { schema: profileSchema, isLazy: false },
};
