import { listSceneErrors } from '../../scripts/art/pipeline/validate';
import { getScene } from '../../src/data/scenes';
import { listCities } from '../../src/data/story';

const TABLET_VIEWPORT_WIDTH = 1280;

test('getScene names the district that has no artwork', () => {
  expect(() => getScene('tokyo.nowhere')).toThrow('no artwork for districtId "tokyo.nowhere"');
});

test('getScene returns the same object on every call', () => {
  expect(getScene('tokyo.station')).toBe(getScene('tokyo.station'));
});

describe.each(listCities().flatMap(city => city.districtIds))('%s', districtId => {
  const scene = getScene(districtId);

  test('has no layout errors', () => {
    expect(listSceneErrors(scene)).toEqual([]);
  });

  test('has an image for every tile and sprite', () => {
    const images = [...scene.layers.flatMap(layer => layer.tiles), ...Object.values(scene.sprites)];
    expect(images.filter(image => image.source === undefined)).toEqual([]);
  });

  test('has layers that fill a tablet at the right end of the street', () => {
    const viewportLeft = scene.width - TABLET_VIEWPORT_WIDTH;
    for (const { parallax, tiles } of scene.layers) {
      const layerRight = Math.max(...tiles.map(tile => tile.x + tile.width));
      expect(layerRight - viewportLeft * parallax).toBeGreaterThanOrEqual(TABLET_VIEWPORT_WIDTH);
    }
  });
});
