/** A fixed crop of a district's scene, without its people and secrets. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { getScene, type ScenePoint, type SceneTile } from '../../data/scenes';
import { getDistrict } from '../../data/story';
import type { Size } from '../../hooks/useLayoutSize';
import { SceneTiles } from './SceneTiles';
import { SignLettering } from './SignLettering';

interface SceneStillProps {
  districtId: string;
  size: Size;
  /** Points per scene unit. */
  scale: number;
  /** In scene units. The crop moves as needed to stay inside the scene. */
  center: ScenePoint;
  isSignReplayed?: boolean;
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });

export function SceneStill({
  districtId,
  size,
  scale,
  center,
  isSignReplayed,
}: SceneStillProps): ReactElement {
  const scene = getScene(districtId);
  const { objects, signId } = getDistrict(districtId);
  const [viewWidth, viewHeight] = [size.width / scale, size.height / scale];
  const viewLeft = clamp(center.x - viewWidth / 2, 0, scene.width - viewWidth);
  const viewTop = clamp(center.y - viewHeight / 2, 0, scene.height - viewHeight);
  const sprites = objects
    .filter(object => object.condition === null)
    .map(object => scene.sprites[object.sprite]);

  function renderLayer(
    key: string,
    parallax: number,
    tiles: SceneTile[],
    underlay?: ReactNode,
  ): ReactElement {
    const left = parallax * viewLeft;
    const visibleTiles = tiles.filter(({ x, width }) => x < left + viewWidth && x + width > left);
    return (
      <View key={key} style={[styles.layer, { left: -left * scale, top: -viewTop * scale }]}>
        {underlay}
        <SceneTiles tiles={visibleTiles} scale={scale} />
      </View>
    );
  }

  const lettering = signId !== null && (
    <SignLettering signId={signId} scale={scale} isReplayed={isSignReplayed} />
  );
  return (
    <>
      {scene.layers.map(({ parallax, tiles }, index) =>
        renderLayer(String(index), parallax, tiles),
      )}
      {renderLayer('sprites', 1, sprites, lettering)}
    </>
  );
}
