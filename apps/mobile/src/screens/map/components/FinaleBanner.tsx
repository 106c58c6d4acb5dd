/** Offers a Master's unheard story or the ending, and afterwards says that the road stays open. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Seal } from '../../../components/story/Seal';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { getBoss } from '../../../data/story';
import { NINTH_SEAL_GLYPH } from '../../../game/story/ending';
import { useProfile, useSaveSelector } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { findUnheardStoryCity } from '../../../store/boss';
import { getEndingStatus } from '../../../store/ending';
import { SHADOWS } from '../../../theme/tokens';

const SEAL_SIZE = 40;

interface BannerProps {
  kind: 'story' | 'pending' | 'finished';
  name: string;
  /** Without it, the banner shows the letter. */
  sealGlyph?: string;
  onPress(): void;
}

function Banner({ kind, name, sealGlyph, onPress }: BannerProps): ReactElement {
  const { t } = useTranslation('ending');
  return (
    <Touchable
      testID="finale-banner"
      className="flex-row items-center gap-3 rounded-card bg-raised px-3 py-2"
      style={{ boxShadow: SHADOWS.floating }}
      onPress={onPress}
    >
      {sealGlyph === undefined ? (
        <Icon source={MailOpen} size="large" color="vermilion" />
      ) : (
        <Seal glyph={sealGlyph} size={SEAL_SIZE} />
      )}
      <View className="flex-1">
        <Typography variant="strong">{t(`banner.${kind}.title`, { name })}</Typography>
        <Typography variant="note" color="muted">
          {t(`banner.${kind}.detail`)}
        </Typography>
      </View>
      <Icon source={ChevronRight} />
    </Touchable>
  );
}

function FinaleBannerView(): ReactElement | null {
  const navigation = useStackNavigation();
  const { displayName } = useProfile();
  const storyCity = useSaveSelector(findUnheardStoryCity);
  const status = useSaveSelector(getEndingStatus);

  if (storyCity) {
    const { name, seal, cityId } = getBoss(storyCity.bossId);
    return (
      <Banner
        kind="story"
        name={name}
        sealGlyph={seal.glyph}
        onPress={() => navigation.navigate('BossFight', { cityId })}
      />
    );
  }
  if (status === 'locked') {
    return null;
  }
  return (
    <Banner
      kind={status}
      name={displayName}
      sealGlyph={status === 'finished' ? NINTH_SEAL_GLYPH : undefined}
      onPress={() => navigation.navigate('Ending', { isReplay: false })}
    />
  );
}

export const FinaleBanner = memo(FinaleBannerView);
