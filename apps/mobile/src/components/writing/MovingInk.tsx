/** Ink that changes every frame. It is drawn on the UI thread, in a layer of its own. */
import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { InkLayer } from './InkLayer';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Valid path data that draws nothing. */
const EMPTY_PATH = 'M0 0';

export interface MovingInkProps {
  outline: DerivedValue<string>;
  color: string;
  opacity?: number;
  testID?: string;
}

function MovingInkView({ outline, color, opacity = 1, testID }: MovingInkProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: outline.get() || EMPTY_PATH }));
  return (
    <InkLayer testID={testID}>
      <AnimatedPath animatedProps={animatedProps} fill={color} fillOpacity={opacity} />
    </InkLayer>
  );
}

export const MovingInk = memo(MovingInkView);
