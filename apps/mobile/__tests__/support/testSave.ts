import { openStrictSave } from '../../dev/openStrictSave';
import { populateSave } from '../../dev/sampleSaves/newPlayer';
import { ManualClock } from '../../dev/standIns/ManualClock';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';

/** A new player's save in memory. */
export function createTestSave() {
  const storage = new MemoryStorage();
  const clock = new ManualClock();
  const save = openStrictSave(storage, clock);
  populateSave(save);
  return { save, storage, clock, reopenSave: () => openStrictSave(storage, clock) };
}
