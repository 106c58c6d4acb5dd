/** A still view of a district that fills its parent, behind a conversation or a duel. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { getScene, type SceneTile } from '../../data/scenes';
import { getCharacter, getCity, getConversation, getDistrict } from '../../data/story';
import { GATE_ID, type SceneTarget } from '../../game/story/nextStep';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { getCenterX, getTargetRect } from './sceneGeometry';
import { SceneTiles } from './SceneTiles';

/** In scene units. A parent that is wide and low shows less sky, not more street. */
const MAX_VIEW_WIDTH = 640;

interface SceneBackdropProps {
  cityId: string;
  /** Shows where this conversation takes place. Without it, shows the castle gate. */
  conversationId?: string;
}

interface Viewpoint {
  districtId: string;
  centerX: number;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});

function getTargetViewpoint(target: SceneTarget): Viewpoint {
  return { districtId: target.districtId, centerX: getCenterX(getTargetRect(target)) };
}

function getViewpoint({ cityId, conversationId }: SceneBackdropProps): Viewpoint {
  const { districtIds, arrivalConversationId } = getCity(cityId);
  if (conversationId === arrivalConversationId) {
    return { districtId: districtIds[0], centerX: getScene(districtIds[0]).startX };
  }
  if (conversationId !== undefined) {
    const { kind, npcId } = getConversation(conversationId);
    const districtId = kind === 'cutscene' ? null : getCharacter(npcId).districtId;
    if (districtId !== null) {
      return getTargetViewpoint({ kind: 'person', id: npcId, districtId });
    }
  }
  const districtId = districtIds[districtIds.length - 1];
  return getTargetViewpoint({ kind: 'gate', id: GATE_ID, districtId });
}

function StillLayers({ districtId, centerX, size }: Viewpoint & { size: Size }): ReactElement[] {
  const scene = getScene(districtId);
  const scale = Math.max(size.height / scene.height, size.width / MAX_VIEW_WIDTH);
  const viewWidth = size.width / scale;
  const viewLeft = clamp(centerX - viewWidth / 2, 0, scene.width - viewWidth);
  const viewTop = Math.max(0, scene.walkLine.y - size.height / scale);
  const secrets = getDistrict(districtId).objects.filter(object => object.condition !== null);
  const sprites = Object.entries(scene.sprites)
    .filter(([name]) => !secrets.some(secret => secret.sprite === name))
    .map(([, sprite]): SceneTile => sprite);

  return [...scene.layers, { parallax: 1, tiles: sprites }].map(({ parallax, tiles }, index) => {
    const left = parallax * viewLeft;
    const visibleTiles = tiles.filter(({ x, width }) => x < left + viewWidth && x + width > left);
    return (
      <View key={index} style={[styles.layer, { left: -left * scale, top: -viewTop * scale }]}>
        <SceneTiles tiles={visibleTiles} scale={scale} />
      </View>
    );
  });
}

export const SceneBackdrop = memo(function SceneBackdropView(
  props: SceneBackdropProps,
): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const viewpoint = getViewpoint(props);
  const backgroundColor = getScene(viewpoint.districtId).sky.topColor;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor }]}
      onLayout={handleLayout}
    >
      {size && <StillLayers {...viewpoint} size={size} />}
    </View>
  );
});
