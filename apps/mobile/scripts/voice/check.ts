/** `npm run voice:check`: fails on a missing, stale or unused clip. Needs no synthesizer. */
import { compileContent } from '../content/compile';
import { REPOSITORY_ROOT } from '../system/paths';
import { runScript } from '../system/runScript';
import { formatClipTotals, listInventoryErrors, readClipInventory } from './clipInventory';

runScript(() => {
  const inventory = readClipInventory(REPOSITORY_ROOT, compileContent().speechRequests);
  const errors = listInventoryErrors(inventory);
  if (errors.length > 0) {
    throw new Error([...errors, `Clip errors: ${errors.length}. Run "npm run voice".`].join('\n'));
  }
  console.log(`All clips are current: ${formatClipTotals(inventory)}.`);
});
