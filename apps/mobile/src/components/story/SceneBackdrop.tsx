/** A still view of a district that fills its parent, behind a conversation or a duel. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getScene } from '../../data/scenes';
import { getCharacter, getCity, getConversation } from '../../data/story';
import { getGateTarget, type SceneTarget } from '../../game/story/nextStep';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { getCenter, getTargetRect } from './sceneGeometry';
import { SceneStill } from './SceneStill';

/** In scene units. A parent that is wide and low shows less sky, not more street. */
const MAX_VIEW_WIDTH = 640;

interface SceneBackdropProps {
  cityId: string;
  /** Shows where this conversation takes place. Without it, shows the castle gate. */
  conversationId?: string;
}

interface Viewpoint {
  districtId: string;
  x: number;
}

function getTargetViewpoint(target: SceneTarget): Viewpoint {
  return { districtId: target.districtId, x: getCenter(getTargetRect(target)).x };
}

function getViewpoint({ cityId, conversationId }: SceneBackdropProps): Viewpoint {
  const city = getCity(cityId);
  if (conversationId === city.arrivalConversationId) {
    const [districtId] = city.districtIds;
    return { districtId, x: getScene(districtId).startX };
  }
  if (conversationId !== undefined) {
    const { kind, npcId } = getConversation(conversationId);
    const districtId = kind === 'cutscene' ? null : getCharacter(npcId).districtId;
    if (districtId !== null) {
      return getTargetViewpoint({ kind: 'person', id: npcId, districtId });
    }
  }
  return getTargetViewpoint(getGateTarget(city));
}

export const SceneBackdrop = memo(function SceneBackdropView(
  props: SceneBackdropProps,
): ReactElement {
  const [measuredSize, handleLayout] = useLayoutSize();
  const { districtId, x } = getViewpoint(props);
  const { height, sky, walkLine } = getScene(districtId);

  function renderStill(size: Size): ReactElement {
    const scale = Math.max(size.height / height, size.width / MAX_VIEW_WIDTH);
    const center = { x, y: walkLine.y - size.height / scale / 2 };
    return <SceneStill districtId={districtId} size={size} scale={scale} center={center} />;
  }

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden"
      style={{ backgroundColor: sky.topColor }}
      onLayout={handleLayout}
    >
      {measuredSize && renderStill(measuredSize)}
    </View>
  );
});
