/** Writes and reads the browser's save through the app's own store. */
import type { Page } from '@playwright/test';
import { openStrictSave } from '../../dev/openStrictSave';
import { populateSave as populateNewPlayer } from '../../dev/sampleSaves/newPlayer';
import { ManualClock } from '../../dev/standIns/ManualClock';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import type { SaveStore } from '../../src/store/save/SaveStore';

/** MMKV's web build prefixes each localStorage key with the instance id. */
const KEY_PREFIX = 'save\\';

/** Opens the app on the World Map. `populateSave` gets a save that has a profile. */
export async function openAppWithSave(
  page: Page,
  populateSave?: (save: SaveStore, clock: ManualClock) => void,
  url = '/',
): Promise<void> {
  const storage = new MemoryStorage();
  const clock = new ManualClock(Date.now());
  const save = openStrictSave(storage, clock);
  populateNewPlayer(save);
  save.runTransaction(() => populateSave?.(save, clock));
  await page.addInitScript(
    ({ prefix, entries }) => {
      // The script runs again on each reload, which must keep what the test has played.
      if (localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(prefix + key, value));
      }
    },
    { prefix: KEY_PREFIX, entries: [...storage.values] },
  );
  await page.goto(url);
}

export async function readSave(page: Page): Promise<SaveStore> {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  const saveEntries = entries
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([key, value]): [string, string] => [key.slice(KEY_PREFIX.length), value]);
  return openStrictSave(new MemoryStorage(saveEntries), new ManualClock(Date.now()));
}
