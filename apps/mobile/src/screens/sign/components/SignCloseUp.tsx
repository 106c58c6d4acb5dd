/** The part of the street around a sign, enlarged. It takes the height that the screen has spare. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCenter, getTargetRect } from '../../../components/story/sceneGeometry';
import { SceneStill } from '../../../components/story/SceneStill';
import { getScene } from '../../../data/scenes';
import type { Sign } from '../../../data/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

/** The street shown on each side of the sign, in scene units. */
const SIDE_MARGIN = 70;

export function SignCloseUp({
  sign: { id, districtId },
  label,
}: {
  sign: Sign;
  label: string;
}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const rect = getTargetRect({ kind: 'sign', id, districtId });
  const viewWidth = rect.width + 2 * SIDE_MARGIN;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="sign-close-up"
      className="min-h-36 grow overflow-hidden rounded-card bg-inset"
      onLayout={handleLayout}
    >
      {size && (
        <SceneStill
          districtId={districtId}
          size={size}
          scale={Math.max(size.width / viewWidth, size.height / getScene(districtId).height)}
          center={getCenter(rect)}
          isSignReplayed
        />
      )}
    </View>
  );
}
