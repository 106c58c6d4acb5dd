/** Routes of the writing screens. */
import { PracticeScreen } from '../../screens/practice/PracticeScreen';

export const WRITING_SCREENS = { Practice: PracticeScreen };
