/** Runs the preview's URL commands once: `?reset`, `?sample=<file name>` and `?advanceHours=<n>`. */
import { HOUR_MS } from '../src/lib/time';
import type { KeyValueStorage } from '../src/services/storage';
import { openStrictSave } from './openStrictSave';
import { loadSampleSave } from './sampleSaveIndex';
import { advanceClock, offsetClock } from './standIns/offsetClock';

export async function applyUrlCommands(storage: KeyValueStorage): Promise<void> {
  const url = new URL(location.href);
  const sampleName = url.searchParams.get('sample');
  const hourCount = Number(url.searchParams.get('advanceHours'));
  if (!Number.isFinite(hourCount)) {
    throw new Error('URL parameter advanceHours must be a number');
  }
  const sample = sampleName === null ? null : await loadSampleSave(sampleName);

  if (sample || url.searchParams.has('reset')) {
    localStorage.clear();
  }
  if (sample) {
    const save = openStrictSave(storage, offsetClock);
    save.runTransaction(() => sample.populateSave(save));
  }
  advanceClock(hourCount * HOUR_MS);

  ['reset', 'sample', 'advanceHours'].forEach(name => url.searchParams.delete(name));
  history.replaceState(null, '', url);
}
