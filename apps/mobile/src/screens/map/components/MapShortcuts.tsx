/** The buttons at the top of the World Map. */
import Brush from 'lucide-react-native/icons/brush';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from '../../../components/Icon';
import { FloatingButton } from '../../../components/story/FloatingButton';
import { OverlayBar } from '../../../components/story/OverlayBar';
import { Typography } from '../../../components/Typography';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

interface ShortcutProps {
  icon: IconSource;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <FloatingButton onPress={onPress}>
      <Icon source={icon} color="ink" />
      <Typography variant="label" numberOfLines={1} className="shrink">
        {label}
      </Typography>
    </FloatingButton>
  );
}

function MapShortcutsView({ currentCityId }: { currentCityId: string }): ReactElement {
  const { t } = useTranslation(['journal', 'writingHub']);
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  return (
    <OverlayBar edge="top" inset={insets.top}>
      <Shortcut
        icon={ScrollText}
        label={t('title')}
        onPress={() => navigation.navigate('Journal', { cityId: currentCityId })}
      />
      <Shortcut
        icon={Brush}
        label={t('writingHub:title')}
        onPress={() => navigation.navigate('WritingHub')}
      />
    </OverlayBar>
  );
}

export const MapShortcuts = memo(MapShortcutsView);
