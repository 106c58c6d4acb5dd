/** The Dictionary tab, and the routes that report on collected items. */
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { DictionaryScreen } from '../../screens/dictionary/DictionaryScreen';
import { EntryScreen } from '../../screens/dictionary/EntryScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import { createLazyRoute } from '../lazyRoute';
import { createTabOptions } from '../tabOptions';

export const DICTIONARY_SCREENS = {
  Entry: createLazyRoute(() => EntryScreen),
  Progress: createLazyRoute(() => ProgressScreen),
};

export const DICTIONARY_TABS = {
  Dictionary: createLazyRoute(() => DictionaryScreen, createTabOptions('dictionary', BookOpenText)),
};
