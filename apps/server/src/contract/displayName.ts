// The rules for a player's name, used by both the avatar form and the server.
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { containsProfanity } from './profanity';

export const MAX_DISPLAY_NAME_LENGTH = 16;

export type DisplayNameProblem = 'empty' | 'too-long' | 'profane' | 'invalid-characters';

// One grapheme can hold any number of combining marks, so the encoded size has its own limit.
const MAX_CODE_UNIT_COUNT = 256;
// Control characters, lone surrogates, zero-width spaces and text direction overrides.
const INVALID_CHARACTER = /[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2060-\u2069]/u;
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

const PROBLEM_MESSAGES: Record<DisplayNameProblem, string> = {
  empty: 'Enter a name.',
  'too-long': `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  profane: 'Choose a friendlier name.',
  'invalid-characters': 'That name has a character that cannot be shown.',
};

/** Trims `input` and collapses inner whitespace, full-width spaces included. */
export function normalizeDisplayName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function findDisplayNameProblem(input: string): DisplayNameProblem | null {
  const name = normalizeDisplayName(input);
  if (INVISIBLE_TEXT.test(name)) {
    return 'empty';
  }
  if (INVALID_CHARACTER.test(name)) {
    return 'invalid-characters';
  }
  if (name.length > MAX_CODE_UNIT_COUNT || countGraphemes(name) > MAX_DISPLAY_NAME_LENGTH) {
    return 'too-long';
  }
  return containsProfanity(name) ? 'profane' : null;
}

export const displayNameSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .superRefine((name, context) => {
    const problem = findDisplayNameProblem(name);
    if (problem !== null) {
      context.addIssue({ code: 'custom', message: PROBLEM_MESSAGES[problem] });
    }
  });
