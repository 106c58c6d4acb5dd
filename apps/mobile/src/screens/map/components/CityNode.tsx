/** A city on the map: its landmark inside the percent ring, a state badge, and a name plate. */
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { ScenePoint } from '../../../data/sceneTypes';
import type { City } from '../../../data/types';
import type { CityProgress } from '../../../game/story/cities';
import { useTranslation } from '../../../i18n/useTranslation';
import { SHADOWS } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { CITY_ARTWORK } from '../mapArtwork';

export const NODE_WIDTH = 104;
const RING_SIZE = 76;
const RING_WIDTH = 5;
const LANDMARK_SIZE = 63;
/** Larger text would cover the neighbouring cities. The card repeats the plate at any size. */
const MAX_PLATE_FONT_SCALE = 1.15;

const BADGES = {
  locked: { icon: Lock, surface: 'bg-muted' },
  open: null,
  cleared: { icon: Check, surface: 'bg-vermilion' },
};

interface LandmarkProps {
  city: City;
  state: CityProgress['state'];
  percent: number;
}

interface CityNodeProps {
  city: City;
  progress: CityProgress;
  /** The centre of the ring, in points. */
  position: ScenePoint;
  isSelected: boolean;
  onPress(): void;
  onFocus(): void;
}

const styles = StyleSheet.create({
  node: { position: 'absolute', width: NODE_WIDTH, alignItems: 'center' },
  raised: { boxShadow: SHADOWS.floating },
  landmark: { width: LANDMARK_SIZE, height: LANDMARK_SIZE, borderRadius: LANDMARK_SIZE / 2 },
  locked: { opacity: 0.6 },
});

const Landmark = memo(function LandmarkView({ city, state, percent }: LandmarkProps): ReactElement {
  const palette = usePalette();
  const badge = BADGES[state];
  return (
    <View className="rounded-full bg-raised" style={styles.raised}>
      <CircularProgress
        size={RING_SIZE}
        width={RING_WIDTH}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={state === 'cleared' ? palette.vermilion : palette.accent}
        backgroundColor={palette.inset}
      >
        {() => (
          <Image
            aria-hidden
            source={CITY_ARTWORK[city.id].landmark}
            style={[styles.landmark, state === 'locked' && styles.locked]}
          />
        )}
      </CircularProgress>
      {badge && (
        <View
          className={`absolute -left-1 -top-1 rounded-full border-2 border-raised p-1 ${badge.surface}`}
        >
          <Icon source={badge.icon} size="small" color="page" />
        </View>
      )}
    </View>
  );
});

export function CityNode({
  city,
  progress: { state, percentDone: percent },
  position,
  isSelected,
  onPress,
  onFocus,
}: CityNodeProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Touchable
      testID={`city-node-${city.id}`}
      aria-label={t('node', {
        name: city.name,
        state: t(`states.${state}`),
        level: city.jlptLevel,
        percent,
      })}
      style={[styles.node, { left: position.x - NODE_WIDTH / 2, top: position.y - RING_SIZE / 2 }]}
      onPress={onPress}
      onFocus={onFocus}
    >
      <Landmark city={city} state={state} percent={percent} />
      <View
        className={`-mt-2 items-center rounded-input px-2 py-0.5 ${isSelected ? 'bg-accent' : 'bg-raised'}`}
        style={styles.raised}
      >
        <Typography
          variant="label"
          color={isSelected ? 'on-accent' : 'ink'}
          maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}
        >
          {city.name}
        </Typography>
        <Typography
          variant="badge"
          color={isSelected ? 'on-accent' : 'muted'}
          maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}
        >
          {`${city.jlptLevel} · ${t('percent', { percent })}`}
        </Typography>
      </View>
    </Touchable>
  );
}
