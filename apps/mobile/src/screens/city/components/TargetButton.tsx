/** The touch target around something in the scene, with its marker above it. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCenter, scalePoint } from '../../../components/story/sceneGeometry';
import { Touchable } from '../../../components/Touchable';
import type { SceneRect } from '../../../data/sceneTypes';
import { SIZES } from '../../../theme/tokens';
import { SceneMarker, type MarkerKind } from './SceneMarker';

interface TargetButtonProps {
  testID: string;
  label: string;
  rect: SceneRect;
  scale: number;
  marker?: MarkerKind | null;
  /** Empty space at the top of `rect` that the marker moves down into, in scene units. */
  headroom?: number;
  onPress(): void;
  onFocus(): void;
  children?: ReactNode;
}

// A marker is drawn over every target, and takes only the touches that miss all of them.
const styles = StyleSheet.create({
  markerBox: { position: 'absolute', width: SIZES.target, height: SIZES.target },
  target: { position: 'absolute', zIndex: 1, alignItems: 'center', justifyContent: 'center' },
  marker: { zIndex: 2, justifyContent: 'flex-end', pointerEvents: 'none' },
});

export function TargetButton({
  testID,
  label,
  rect,
  scale,
  marker,
  headroom = 0,
  onPress,
  onFocus,
  children,
}: TargetButtonProps): ReactElement {
  const center = scalePoint(getCenter(rect), scale);
  const width = Math.max(rect.width * scale, SIZES.target);
  const height = Math.max(rect.height * scale, SIZES.target);
  const frame = { left: center.x - width / 2, top: center.y - height / 2, width, height };
  const markerPosition = {
    left: center.x - SIZES.target / 2,
    top: (rect.y + headroom) * scale - SIZES.target,
  };
  return (
    <>
      <Touchable
        testID={testID}
        aria-label={label}
        style={[styles.target, frame]}
        onPress={onPress}
        onFocus={onFocus}
      >
        {children}
      </Touchable>
      {marker && (
        <>
          <Touchable
            aria-hidden
            tabIndex={-1}
            testID={`marker-${marker}`}
            style={[styles.markerBox, markerPosition]}
            onPress={onPress}
          />
          <View aria-hidden style={[styles.markerBox, styles.marker, markerPosition]}>
            <SceneMarker kind={marker} />
          </View>
        </>
      )}
    </>
  );
}
