/** The bar at the top of a screen. Without `leading` it is the large title of a tab. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useGoBack } from '../hooks/useGoBack';
import { useTranslation } from '../i18n/useTranslation';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const LEADING_ICONS = { back: ArrowLeft, close: X };

interface TopBarProps {
  title?: string;
  /** Both go back. Use `usePreventRemove` to ask first, which also covers Android's Back. */
  leading?: keyof typeof LEADING_ICONS;
  /** Shown under the title or in its place, such as a Meter. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({ title, leading, children, trailing }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View className={`min-h-row flex-row items-center gap-2 pr-3 ${leading ? 'pl-2' : 'pl-5'}`}>
      {leading && <IconButton icon={LEADING_ICONS[leading]} label={t(leading)} onPress={goBack} />}
      <View className="flex-1">
        {title !== undefined && (
          <Typography role="heading" variant={leading ? 'subtitle' : 'title'} numberOfLines={2}>
            {title}
          </Typography>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}
