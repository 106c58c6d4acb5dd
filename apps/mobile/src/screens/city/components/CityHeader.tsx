/** The way back, the current district and the journal, floating over the scene. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { FloatingButton } from '../../../components/story/FloatingButton';
import { OverlayBar } from '../../../components/story/OverlayBar';
import { Typography } from '../../../components/Typography';
import type { District } from '../../../data/types';
import { useGoBack } from '../../../hooks/useGoBack';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';

interface CityHeaderProps {
  district: District;
  onOpenDistricts(): void;
}

export function CityHeader({ district, onOpenDistricts }: CityHeaderProps): ReactElement {
  const { t } = useTranslation(['city', 'journal']);
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  return (
    <OverlayBar edge="top" inset={useSafeAreaInsets().top}>
      <IconButton icon={ArrowLeft} label={t('leave')} variant="floating" onPress={goBack} />
      <FloatingButton
        aria-label={t('districts.change', { name: district.name })}
        onPress={onOpenDistricts}
      >
        <Typography variant="strong" numberOfLines={1} adjustsFontSizeToFit className="shrink">
          {district.name}
        </Typography>
        <Icon source={ChevronDown} size="small" />
      </FloatingButton>
      <IconButton
        icon={ScrollText}
        label={t('journal:title')}
        variant="floating"
        onPress={() => navigation.navigate('Journal', { cityId: district.cityId })}
      />
    </OverlayBar>
  );
}
