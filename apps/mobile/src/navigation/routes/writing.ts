/** Routes of the writing screens. */
import { PracticeScreen } from '../../screens/practice/PracticeScreen';
import { createLazyRoute } from '../lazyRoute';

export const WRITING_SCREENS = { Practice: createLazyRoute(() => PracticeScreen) };
