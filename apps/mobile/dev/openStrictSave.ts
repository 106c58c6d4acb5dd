/** Opens a save for a sample, a test or a benchmark, where any problem with it is an error. */
import type { Clock } from '../src/services/clock';
import type { KeyValueStorage } from '../src/services/storage';
import { openSave } from '../src/store/save/openSave';
import type { SaveStore } from '../src/store/save/SaveStore';

export function openStrictSave(storage: KeyValueStorage, clock: Clock): SaveStore {
  const result = openSave({
    storage,
    clock,
    onProblem(_problem, error) {
      throw error;
    },
  });
  if (result.status !== 'ready') {
    throw new Error(`openStrictSave: expected status "ready", got "${result.status}"`, {
      cause: result,
    });
  }
  return result.save;
}
