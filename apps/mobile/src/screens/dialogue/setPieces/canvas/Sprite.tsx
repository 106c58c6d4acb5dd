/** Positions things on the canvas by their centre, in canvas units. */
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Touchable, type TouchableProps } from '../../../../components/Touchable';
import { WordPicture } from '../../../../components/WordPicture';
import type { Point } from '../../../../data/glyphs';
import { getItem } from '../../../../data/items';
import type { Size } from '../../../../hooks/useLayoutSize';
import { MOTION } from '../../../../theme/tokens';
import { useCanvasLayout } from './useCanvasLayout';

export const MOVE_DURATION_MS = 420;
export const POP_IN = ZoomIn.duration(MOTION.mediumMs);

interface SpriteOptions extends Point {
  entering?: ComponentProps<typeof Animated.View>['entering'];
  testID?: string;
}

const styles = StyleSheet.create({ sprite: { position: 'absolute', pointerEvents: 'none' } });

/** Glides to each new position. It takes no touches. */
export function Sprite({
  x,
  y,
  width,
  height,
  entering,
  testID,
  children,
}: SpriteOptions & Size & { children: ReactNode }): ReactElement {
  const { scale } = useCanvasLayout();
  const translateX = useDerivedValue(() => withTiming(x * scale, { duration: MOVE_DURATION_MS }));
  const translateY = useDerivedValue(() => withTiming(y * scale, { duration: MOVE_DURATION_MS }));
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));
  const frame = getFrame({ x: 0, y: 0, width, height }, scale);
  return (
    <Animated.View testID={testID} style={[styles.sprite, frame, position]}>
      <Animated.View entering={entering}>{children}</Animated.View>
    </Animated.View>
  );
}

/** A square SVG drawing whose origin is its centre. */
export function SvgSprite({
  size,
  children,
  ...options
}: SpriteOptions & { size: number; children: ReactNode }): ReactElement {
  const { scale } = useCanvasLayout();
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');
  return (
    <Sprite width={size} height={size} {...options}>
      <Svg aria-hidden width={size * scale} height={size * scale} viewBox={viewBox}>
        {children}
      </Svg>
    </Sprite>
  );
}

export function WordSprite({
  itemId,
  size,
  ...options
}: SpriteOptions & { itemId: string; size: number }): ReactElement {
  const { scale } = useCanvasLayout();
  const { illustration } = getItem(itemId);
  return (
    <Sprite testID={`sprite-${itemId}`} width={size} height={size} {...options}>
      {illustration !== null && <WordPicture name={illustration} size={size * scale} />}
    </Sprite>
  );
}

export function CanvasButton({
  x,
  y,
  width,
  height,
  ...touchableProps
}: Point & Size & TouchableProps): ReactElement {
  const { scale } = useCanvasLayout();
  return (
    <Touchable
      feedback="dim"
      className="absolute items-center justify-center"
      style={getFrame({ x, y, width, height }, scale)}
      {...touchableProps}
    />
  );
}

function getFrame(
  { x, y, width, height }: Point & Size,
  scale: number,
): Size & { left: number; top: number } {
  return {
    left: (x - width / 2) * scale,
    top: (y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  };
}
