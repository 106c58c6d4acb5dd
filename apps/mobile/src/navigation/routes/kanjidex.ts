/** The Kanjidex tab. */
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { KanjidexScreen } from '../../screens/kanjidex/KanjidexScreen';
import { createTabOptions } from '../tabOptions';

export const KANJIDEX_TABS = {
  Kanjidex: { screen: KanjidexScreen, options: createTabOptions('kanjidex', LayoutGrid) },
};
