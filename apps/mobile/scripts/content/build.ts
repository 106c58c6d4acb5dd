/** Checks the content and writes the app's data. `--city <id>` checks one city and writes nothing. */
import { parseArgs } from 'node:util';
import { runScript } from '../system/runScript';
import { compileContent } from './compile';
import { formatStats } from './output/formatStats';
import { writeGeneratedData } from './output/writeGeneratedData';

runScript(() => {
  const { values } = parseArgs({
    options: { city: { type: 'string' }, stats: { type: 'boolean' } },
  });
  const content = compileContent(values.city);
  if (values.city === undefined) {
    writeGeneratedData(content);
  } else {
    console.log(`No errors in ${values.city}.`);
  }
  if (values.stats) {
    console.log(formatStats(content));
  }
});
