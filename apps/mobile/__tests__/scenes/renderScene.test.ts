import { SKIES } from '../../scripts/art/kit/sky';
import { drawRect } from '../../scripts/art/kit/svg';
import { renderScene } from '../../scripts/art/pipeline/renderScene';
import type { DistrictArt } from '../../scripts/art/types';

async function renderLayout(sprites: DistrictArt['sprites']) {
  const street = drawRect(0, 300, 400, 500, '#808080');
  const art = { width: 400, sky: SKIES.noon, far: [], street, startX: 200, spots: [], sprites };
  return (await renderScene(art)).layout;
}

test('crops the transparent sky from the street layer', async () => {
  const { layers } = await renderLayout({});
  expect(layers[1].tiles).toEqual([{ source: 'street-0', x: 0, y: 300, width: 400, height: 500 }]);
});

test('measures a sprite from its painted pixels', async () => {
  const { sprites } = await renderLayout({ door: { markup: drawRect(40, 400, 90, 150, '#000') } });
  expect(sprites.door).toMatchObject({ x: 40, y: 400, width: 90, height: 150 });
});

test('pads a small sprite about its centre', async () => {
  const { sprites } = await renderLayout({ coin: { markup: drawRect(100, 400, 22, 22, '#000') } });
  expect(sprites.coin).toMatchObject({ x: 80, y: 380, width: 62, height: 62 });
});

test('puts the pivot of a padded sprite on its painted edge', async () => {
  const { sprites } = await renderLayout({
    bell: { markup: drawRect(100, 400, 22, 22, '#000'), pivot: 'top' },
  });
  expect(sprites.bell.y + sprites.bell.pivot.y * sprites.bell.height).toBeCloseTo(400, 0);
});

test('rejects a sprite that lies outside the scene', async () => {
  const sprites = { cat: { markup: drawRect(900, 400, 60, 60, '#000') } };
  await expect(renderLayout(sprites)).rejects.toThrow('"sprite-cat" paints nothing');
});
