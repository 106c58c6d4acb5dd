/** The viewport that a camera's gesture listens on, and the layers that the camera moves. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Size } from '../../hooks/useLayoutSize';
import type { Camera } from './useCamera';

interface CameraViewProps {
  camera: Camera;
  /** Shows until the artwork has loaded. */
  backgroundColor: string;
  children: ReactNode;
}

interface CameraLayerProps {
  camera: Camera;
  size: Size;
  /** The fraction of the camera's movement that the layer follows. */
  parallax?: number;
  children: ReactNode;
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  layer: { position: 'absolute', left: 0, top: 0 },
});

export function CameraView({ camera, backgroundColor, children }: CameraViewProps): ReactElement {
  return (
    <GestureDetector gesture={camera.gesture}>
      <View
        testID="pan-viewport"
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.viewport, { backgroundColor }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

export function CameraLayer({
  camera: { left, top },
  size,
  parallax = 1,
  children,
}: CameraLayerProps): ReactElement {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: -parallax * left.get() }, { translateY: -parallax * top.get() }],
  }));
  return (
    <Animated.View testID="camera-layer" style={[styles.layer, size, position]}>
      {children}
    </Animated.View>
  );
}
