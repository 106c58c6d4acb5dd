/** Routes of the journal screens. */
import { JournalScreen } from '../../screens/journal/JournalScreen';

export const JOURNAL_SCREENS = { Journal: JournalScreen };
