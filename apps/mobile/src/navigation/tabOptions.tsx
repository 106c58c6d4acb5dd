/** The icon and label of a tab. */
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, type IconSource } from '../components/Icon';
import { Typography } from '../components/Typography';

type TabName = 'map' | 'dictionary' | 'kanjidex' | 'review' | 'games' | 'profile';

function TabLabel({ name, isFocused }: { name: TabName; isFocused: boolean }): ReactElement {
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

export function createTabOptions(name: TabName, icon: IconSource): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <View
        className={`min-w-target items-center rounded-full py-0.5 ${focused ? 'bg-accent-tint' : 'bg-transparent'}`}
      >
        <Icon source={icon} color={focused ? 'accent' : 'muted'} />
      </View>
    ),
    tabBarLabel: ({ focused }) => <TabLabel name={name} isFocused={focused} />,
  };
}
