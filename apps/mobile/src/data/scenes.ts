/** Read-only access to the pre-rendered street scene of each district. */
import { HIMEJI_SCENES } from './sceneAssets/himeji';
import { KANAZAWA_SCENES } from './sceneAssets/kanazawa';
import { KUMAMOTO_SCENES } from './sceneAssets/kumamoto';
import { KYOTO_SCENES } from './sceneAssets/kyoto';
import { NAGOYA_SCENES } from './sceneAssets/nagoya';
import { ODAWARA_SCENES } from './sceneAssets/odawara';
import { OSAKA_SCENES } from './sceneAssets/osaka';
import { TOKYO_SCENES } from './sceneAssets/tokyo';
import type { Scene, SceneAssets } from './sceneTypes';

export type * from './sceneTypes';

const SCENE_ASSETS = new Map(
  Object.entries({
    ...TOKYO_SCENES,
    ...ODAWARA_SCENES,
    ...NAGOYA_SCENES,
    ...KANAZAWA_SCENES,
    ...KYOTO_SCENES,
    ...OSAKA_SCENES,
    ...HIMEJI_SCENES,
    ...KUMAMOTO_SCENES,
  }),
);

const sceneCache = new Map<string, Scene>();

function resolveImages({ layout, images }: SceneAssets): Scene {
  return {
    ...layout,
    layers: layout.layers.map(layer => ({
      ...layer,
      tiles: layer.tiles.map(tile => ({ ...tile, source: images[tile.source] })),
    })),
    sprites: Object.fromEntries(
      Object.entries(layout.sprites).map(([name, sprite]) => [
        name,
        { ...sprite, source: images[sprite.source] },
      ]),
    ),
  };
}

/** Returns the same object on every call. Throws when `districtId` has no artwork. */
export function getScene(districtId: string): Scene {
  const assets = SCENE_ASSETS.get(districtId);
  if (!assets) {
    throw new RangeError(`getScene: no artwork for districtId "${districtId}"`);
  }
  const scene = sceneCache.get(districtId) ?? resolveImages(assets);
  sceneCache.set(districtId, scene);
  return scene;
}
