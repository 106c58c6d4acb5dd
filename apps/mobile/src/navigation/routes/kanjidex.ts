/** The Kanjidex tab. */
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { KanjidexScreen } from '../../screens/kanjidex/KanjidexScreen';
import { createLazyRoute } from '../lazyRoute';
import { createTabOptions } from '../tabOptions';

export const KANJIDEX_TABS = {
  Kanjidex: createLazyRoute(() => KanjidexScreen, createTabOptions('kanjidex', LayoutGrid)),
};
