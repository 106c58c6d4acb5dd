/** The World Map and the tabs beside it. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import { WorldMapScreen } from '../screens/map/WorldMapScreen';
import { DICTIONARY_TABS } from './routes/dictionary';
import { GAMES_TABS } from './routes/games';
import { KANJIDEX_TABS } from './routes/kanjidex';
import { PROFILE_TABS } from './routes/profile';
import { REVIEW_TABS } from './routes/review';
import { renderScreenLayout } from './screenLayout';
import { createTabOptions } from './tabOptions';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false, freezeOnBlur: true, tabBarLabelPosition: 'below-icon' },
  screenLayout: renderScreenLayout,
  screens: {
    WorldMap: { screen: WorldMapScreen, options: createTabOptions('map', MapIcon) },
    ...DICTIONARY_TABS,
    ...KANJIDEX_TABS,
    ...REVIEW_TABS,
    ...GAMES_TABS,
    ...PROFILE_TABS,
  },
});
