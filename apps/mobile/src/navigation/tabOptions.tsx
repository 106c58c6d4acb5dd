/** The icon and label of a tab. */
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconSource } from '../components/Icon';
import { Typography } from '../components/Typography';

type TabName = 'map' | 'dictionary' | 'kanjidex' | 'review' | 'games' | 'profile';

function TabLabel({ name, isFocused }: { name: TabName; isFocused: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    // Six labels share 320 points, so each takes back its button's padding and keeps its size.
    <Typography
      variant="tab"
      color={isFocused ? 'accent' : 'muted'}
      allowFontScaling={false}
      className="-mx-1.5"
    >
      {t(`tabs.${name}`)}
    </Typography>
  );
}

export function createTabOptions(name: TabName, icon: IconSource): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        source={icon}
        color={focused ? 'accent' : 'muted'}
        fill={focused ? 'accent-tint' : undefined}
      />
    ),
    tabBarLabel: ({ focused }) => <TabLabel name={name} isFocused={focused} />,
  };
}
