/** Routes of the journal screens. */
import { JournalScreen } from '../../screens/journal/JournalScreen';
import { createLazyRoute } from '../lazyRoute';

export const JOURNAL_SCREENS = { Journal: createLazyRoute(() => JournalScreen) };
