/** The icon and label of a tab. */
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type IconSource } from '../components/Icon';
import { Typography } from '../components/Typography';
import { useTranslation } from '../i18n/useTranslation';

type TabName = 'map' | 'dictionary' | 'kanjidex' | 'review' | 'games' | 'profile';

function TabLabelView({ name, isFocused }: { name: TabName; isFocused: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  // iOS gets the role of a button, and React Navigation adds "tab" only to a plain string label.
  const spokenLabel = Platform.select({ ios: t('spokenTab', { label }) });
  return (
    // Six labels share 320 points, so each takes back its button's padding and keeps its size.
    <Typography
      aria-label={spokenLabel}
      variant="tab"
      color={isFocused ? 'accent' : 'muted'}
      allowFontScaling={false}
      className="-mx-1.5"
    >
      {label}
    </Typography>
  );
}

function TabIconView({ icon, isFocused }: { icon: IconSource; isFocused: boolean }): ReactElement {
  return (
    <View
      className={`min-w-target items-center rounded-full py-0.5 ${isFocused ? 'bg-accent-tint' : 'bg-transparent'}`}
    >
      <Icon source={icon} color={isFocused ? 'accent' : 'muted'} />
    </View>
  );
}

// The tab bar renders every tab on each change of tab.
const TabLabel = memo(TabLabelView);
const TabIcon = memo(TabIconView);

export function createTabOptions(name: TabName, icon: IconSource): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
    tabBarLabel: ({ focused }) => <TabLabel name={name} isFocused={focused} />,
  };
}
