/** Every tour, by name. */
import { ACCOUNT_TOURS } from './account';
import { DIALOGUE_TOURS } from './dialogue';
import { REVIEW_TOURS } from './review';
import { SHELL_TOURS } from './shell';
import { STORY_TOURS } from './story';
import { WRITING_TOURS } from './writing';

export const TOURS = {
  ...WRITING_TOURS,
  ...STORY_TOURS,
  ...REVIEW_TOURS,
  ...SHELL_TOURS,
  ...DIALOGUE_TOURS,
  ...ACCOUNT_TOURS,
};
