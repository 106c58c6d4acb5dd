/** The base of everything that is tapped: it shrinks a little, or dims, while pressed. */
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MOTION } from '../theme/tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  feedback?: 'shrink' | 'dim';
}

const pressedStyles = StyleSheet.create({
  shrink: { transform: [{ scale: MOTION.pressScale }], opacity: 0.9 },
  dim: { opacity: 0.55 },
});

export function Touchable({
  feedback = 'shrink',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  // NativeWind drops Pressable's function form of `style`, so the pressed state is tracked here.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyles[feedback]]}
      {...pressableProps}
    />
  );
}
