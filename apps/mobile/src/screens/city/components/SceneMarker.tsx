/** A pin over something in the scene. Those that lead the story on are larger, yellow, and bob. */
import ArrowBigDown from 'lucide-react-native/icons/arrow-big-down';
import Brush from 'lucide-react-native/icons/brush';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import Swords from 'lucide-react-native/icons/swords';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { PALETTES, SHADOWS } from '../../../theme/tokens';

/** The scene looks the same in both themes, and so do its markers. */
const COLORS = PALETTES.light;
const ICON_SIZE_RATIO = 0.56;
const MINOR = { size: 28, surface: COLORS.raised, color: COLORS.ink, isAnimated: false };
const MAJOR = { size: 38, surface: COLORS.reward, color: COLORS.ink, isAnimated: true };

const APPEARANCES = {
  chat: { ...MINOR, Glyph: Ellipsis, isFilled: true },
  locked: { ...MINOR, Glyph: Lock, isFilled: false },
  quest: { ...MAJOR, Glyph: Star, isFilled: true },
  sign: { ...MAJOR, Glyph: Brush, isFilled: false },
  boss: { ...MAJOR, Glyph: Swords, isFilled: false },
  guide: {
    ...MAJOR,
    surface: COLORS.accent,
    color: COLORS['on-accent'],
    Glyph: ArrowBigDown,
    isFilled: true,
  },
};

export type MarkerKind = keyof typeof APPEARANCES;

const BOB_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: 0 }] },
    to: { transform: [{ translateY: -7 }] },
  },
  animationDuration: 650,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const styles = StyleSheet.create({
  pin: { alignItems: 'center', paddingBottom: 6 },
  tail: {
    position: 'absolute',
    bottom: 3,
    width: 11,
    height: 11,
    backgroundColor: COLORS.raised,
    transform: [{ rotate: '45deg' }],
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: 2.5,
    borderColor: COLORS.raised,
    boxShadow: SHADOWS.floating,
  },
});

export const SceneMarker = memo(function SceneMarkerView({
  kind,
}: {
  kind: MarkerKind;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { size, surface, color, isAnimated, Glyph, isFilled } = APPEARANCES[kind];
  return (
    <Animated.View style={[styles.pin, isAnimated && !isMotionReduced && BOB_ANIMATION]}>
      <View style={styles.tail} />
      <View style={[styles.disc, { width: size, height: size, backgroundColor: surface }]}>
        <Glyph size={size * ICON_SIZE_RATIO} color={color} fill={isFilled ? color : 'none'} />
      </View>
    </Animated.View>
  );
});
