/** Freezes a full save of the current format, as one `[storageKey, value]` pair on each line. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { openStrictSave } from '../../dev/openStrictSave';
import { populateSave } from '../../dev/sampleSaves/everyTable';
import { ManualClock } from '../../dev/standIns/ManualClock';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { SAVE_FORMAT } from '../../src/store/save/migrations';

const OUTPUT_PATH = path.join(__dirname, `../../__tests__/save/format${SAVE_FORMAT}.jsonl`);

const storage = new MemoryStorage();
populateSave(openStrictSave(storage, new ManualClock()));
const lines = [...storage.values].map(([key, text]) => `[${JSON.stringify(key)},${text}]\n`);
// The flag refuses to overwrite the fixture of a released format.
writeFileSync(OUTPUT_PATH, lines.sort().join(''), { flag: 'wx' });
