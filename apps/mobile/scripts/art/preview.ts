/** `npm run art:preview [-- CITY | DISTRICT]`: composes drawings with people, whole and as phone views. */
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runScript } from '../system/runScript';
import { loadDistrictArt, selectDistrictIds } from './pipeline/districts';
import { planScene } from './pipeline/layout';
import { composePreviewSheet } from './pipeline/previewSheet';
import { listSceneErrors } from './pipeline/validate';

async function previewDistricts(target: string | undefined): Promise<void> {
  const districtIds = selectDistrictIds(target);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fudemichi-art-'));
  for (const districtId of districtIds) {
    const art = await loadDistrictArt(districtId);
    const outputPath = path.join(outputDirectory, `${districtId}.png`);
    await (await composePreviewSheet(art)).toFile(outputPath);
    const { layout } = await planScene(art);
    console.log([outputPath, ...listSceneErrors(layout)].join('\n  '));
  }
}

runScript(() => previewDistricts(process.argv[2]));
