/** `npm run art [-- CITY | DISTRICT]`: checks the drawings and renders them into assets/scenes. */
import { getCityId } from '../../src/data/recordIds';
import { runScript } from '../system/runScript';
import { loadDistrictArt, selectDistrictIds } from './pipeline/districts';
import { renderScene } from './pipeline/renderScene';
import { listSceneErrors } from './pipeline/validate';
import { writeCityModule, writeDistrictAssets } from './pipeline/writeAssets';

async function renderDistricts(target: string | undefined): Promise<void> {
  for (const districtId of selectDistrictIds(target)) {
    const scene = await renderScene(await loadDistrictArt(districtId));
    const errors = listSceneErrors(scene.layout);
    if (errors.length > 0) {
      throw new Error([`${districtId} has layout errors:`, ...errors].join('\n  '));
    }
    const byteCount = await writeDistrictAssets(districtId, scene);
    writeCityModule(getCityId(districtId));
    console.log(`${districtId}: ${scene.images.length} images, ${Math.round(byteCount / 1024)} KB`);
  }
}

runScript(() => renderDistricts(process.argv[2]));
