/** A strip of streets, one for each sign, that slides to the current one. */
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { getCenter, getTargetRect } from '../../../components/story/sceneGeometry';
import { SceneStill } from '../../../components/story/SceneStill';
import { getScene } from '../../../data/scenes';
import type { Sign } from '../../../data/types';
import type { Size } from '../../../hooks/useLayoutSize';

const SLIDE_DURATION_MS = 900;
/** The street that is sliding out stays mounted, and the next one loads its images ahead. */
const MOUNTED_NEIGHBOR_COUNT = 1;

const Street = memo(function StreetView({ sign, size }: { sign: Sign; size: Size }): ReactElement {
  const { id, districtId } = sign;
  const scene = getScene(districtId);
  return (
    <SceneStill
      districtId={districtId}
      size={size}
      scale={Math.max(size.height / scene.height, size.width / scene.width)}
      center={getCenter(getTargetRect({ kind: 'sign', id, districtId }))}
    />
  );
});

interface RoadScenesProps {
  signs: readonly Sign[];
  signIndex: number;
  size: Size;
}

export function RoadScenes({ signs, signIndex, size }: RoadScenesProps): ReactElement {
  const position = useSharedValue(signIndex);
  const { width } = size;
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  useEffect(() => {
    position.set(withTiming(signIndex, { duration: SLIDE_DURATION_MS }));
  }, [position, signIndex]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, stripStyle]}>
      {signs.map(
        (sign, index) =>
          Math.abs(index - signIndex) <= MOUNTED_NEIGHBOR_COUNT && (
            <View
              key={sign.id}
              testID="road-scene"
              className="absolute overflow-hidden"
              style={[size, { left: index * width }]}
            >
              <Street sign={sign} size={size} />
            </View>
          ),
      )}
    </Animated.View>
  );
}
