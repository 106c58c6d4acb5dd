/** Pre-rendered artwork tiles, positioned inside the parent view. */
import { memo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { SceneTile } from '../../data/sceneTypes';
import { scaleRect } from './sceneGeometry';

interface SceneTilesProps {
  tiles: readonly SceneTile[];
  /** Points per scene unit. */
  scale: number;
  tintColor?: string;
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });

export const SceneTiles = memo(function SceneTilesView({
  tiles,
  scale,
  tintColor,
}: SceneTilesProps): ReactElement {
  return (
    <>
      {tiles.map(tile => (
        <Image
          key={`${tile.x},${tile.y}`}
          aria-hidden
          source={tile.source}
          resizeMode="stretch"
          tintColor={tintColor}
          fadeDuration={0}
          style={[styles.tile, scaleRect(tile, scale)]}
        />
      ))}
    </>
  );
});
