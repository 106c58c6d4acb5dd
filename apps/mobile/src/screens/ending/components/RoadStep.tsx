/** The closing scene: back along the road, past every sign that the player repainted. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Meter } from '../../../components/Meter';
import { FloatingButton } from '../../../components/story/FloatingButton';
import { OverlayBar } from '../../../components/story/OverlayBar';
import { Typography } from '../../../components/Typography';
import { getCity, getDistrict } from '../../../data/story';
import type { Sign } from '../../../data/types';
import { listSignsInReverse } from '../../../game/story/ending';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { RoadScenes } from './RoadScenes';

const SIGN_DURATION_MS = 3200;

function SignCaption({ sign }: { sign: Sign }): ReactElement {
  const district = getDistrict(sign.districtId);
  return (
    <View testID={`road-${sign.id}`}>
      <Typography variant="label" color="muted">
        {`${getCity(district.cityId).name} · ${district.name}`}
      </Typography>
      <Typography role="heading" variant="subtitle">
        {`${sign.text.jp} · ${sign.text.en}`}
      </Typography>
    </View>
  );
}

export function RoadStep(): ReactElement {
  const { t } = useTranslation('ending');
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const isForeground = useIsForeground();
  const [size, handleLayout] = useLayoutSize();
  const [signs] = useState(listSignsInReverse);
  // One past the last sign is the closing message.
  const [position, setPosition] = useState(0);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const isFinished = position === signs.length;
  useDoubleTapGuard(isFinished);

  useEffect(() => {
    if (!isPlaying || !isForeground || isFinished) {
      return undefined;
    }
    const timer = setTimeout(() => setPosition(position + 1), SIGN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFinished, isForeground, isPlaying, position]);

  return (
    <View testID="road" className="flex-1 overflow-hidden bg-page" onLayout={handleLayout}>
      {size && (
        <RoadScenes signs={signs} signIndex={Math.min(position, signs.length - 1)} size={size} />
      )}
      <OverlayBar edge="top" inset={insets.top}>
        {!isFinished && (
          <FloatingButton onPress={() => navigation.popToTop()}>
            <Typography variant="label">{t('road.leave')}</Typography>
          </FloatingButton>
        )}
      </OverlayBar>
      <OverlayBar edge="bottom" inset={insets.bottom}>
        {isFinished ? (
          <Card className="flex-1 gap-3">
            <Typography role="heading" variant="title">
              {t('road.closingTitle')}
            </Typography>
            <Typography color="muted">
              {t('road.closingMessage', { total: signs.length })}
            </Typography>
            <Button label={t('road.leave')} onPress={() => navigation.popToTop()} />
          </Card>
        ) : (
          <Card className="flex-1 gap-2">
            <SignCaption sign={signs[position]} />
            <View className="flex-row items-center gap-1.5">
              <View className="flex-1 pr-2">
                <Meter fraction={(position + 1) / signs.length} label={t('road.progress')} />
              </View>
              <IconButton
                icon={ChevronLeft}
                label={t('road.previous')}
                variant="filled"
                disabled={position === 0}
                onPress={() => setPosition(position - 1)}
              />
              <IconButton
                icon={isPlaying ? Pause : Play}
                label={t(isPlaying ? 'road.pause' : 'road.play')}
                variant="filled"
                onPress={() => setIsPlaying(!isPlaying)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('road.next')}
                variant="filled"
                onPress={() => setPosition(position + 1)}
              />
            </View>
          </Card>
        )}
      </OverlayBar>
    </View>
  );
}
