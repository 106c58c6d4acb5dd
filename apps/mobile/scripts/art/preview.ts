/** `npm run art:preview [-- CITY | DISTRICT | kit]`: writes contact sheets to a temporary directory. */
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLazy } from '../../src/lib/lazy';
import { runScript } from '../system/runScript';
import { CATALOG_RECT, drawCatalog } from './catalog';
import { loadDistrictArt, selectDistrictIds } from './pipeline/districts';
import { composePreviewSheet } from './pipeline/previewSheet';
import { cropBitmap, rasterizeMarkup } from './pipeline/rasterize';
import { renderScene } from './pipeline/renderScene';
import { listSceneErrors } from './pipeline/validate';

const getOutputDirectory = createLazy(() => mkdtempSync(path.join(tmpdir(), 'fudemichi-art-')));

async function previewKit(): Promise<void> {
  const outputPath = path.join(getOutputDirectory(), 'kit.png');
  await cropBitmap(await rasterizeMarkup(drawCatalog(), CATALOG_RECT, 1)).toFile(outputPath);
  console.log(outputPath);
}

async function previewDistricts(districtIds: string[]): Promise<void> {
  for (const districtId of districtIds) {
    const art = await loadDistrictArt(districtId);
    const scene = await renderScene(art);
    const outputPath = path.join(getOutputDirectory(), `${districtId}.png`);
    const sheet = await composePreviewSheet(art, scene);
    await sheet.toFile(outputPath);
    console.log([outputPath, ...listSceneErrors(scene.layout)].join('\n  '));
  }
}

const target = process.argv[2];
runScript(() => (target === 'kit' ? previewKit() : previewDistricts(selectDistrictIds(target))));
