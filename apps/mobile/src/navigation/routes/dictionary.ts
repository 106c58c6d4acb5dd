/** The Dictionary tab, and the routes that report on collected items. */
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { DictionaryScreen } from '../../screens/dictionary/DictionaryScreen';
import { EntryScreen } from '../../screens/dictionary/EntryScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import { createTabOptions } from '../tabOptions';

export const DICTIONARY_SCREENS = { Entry: EntryScreen, Progress: ProgressScreen };

export const DICTIONARY_TABS = {
  Dictionary: { screen: DictionaryScreen, options: createTabOptions('dictionary', BookOpenText) },
};
