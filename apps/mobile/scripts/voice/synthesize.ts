/** `npm run voice [-- --city <id>]`: makes the clips that are new or changed, and removes unused ones. */
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SingleBar } from 'cli-progress';
import pMap from 'p-map';
import { compileContent } from '../content/compile';
import { requireCommand } from '../system/debianPackages';
import { REPOSITORY_ROOT } from '../system/paths';
import { runScript } from '../system/runScript';
import { formatClipTotals, readClipInventory } from './clipInventory';
import { prepareOpenJtalk } from './openJtalk';
import { getClipPath, type SpeechRequest } from './speechRequest';
import { writeClip } from './writeClip';

const LOG_INTERVAL_MS = 15_000;

/** Continues after a failed clip, and returns one error message for each. */
async function writeClips(requests: SpeechRequest[]): Promise<string[]> {
  requireCommand('sox', 'sox');
  requireCommand('lame', 'lame');
  prepareOpenJtalk();

  const errors: string[] = [];
  const progressBar = new SingleBar({ noTTYOutput: true, notTTYSchedule: LOG_INTERVAL_MS });
  progressBar.start(requests.length, 0);
  await pMap(
    requests,
    async request => {
      await writeClip(request, path.join(REPOSITORY_ROOT, getClipPath(request))).catch(
        (error: Error) =>
          errors.push(`${request.source.file}:${request.source.line}: ${error.message}`),
      );
      progressBar.increment();
    },
    { concurrency: availableParallelism() },
  );
  progressBar.stop();
  return errors;
}

runScript(async () => {
  const { city } = parseArgs({ options: { city: { type: 'string' } } }).values;
  const { speechRequests } = compileContent(city);
  const { missingRequests, orphanPaths } = readClipInventory(REPOSITORY_ROOT, speechRequests, city);

  const errors = missingRequests.length > 0 ? await writeClips(missingRequests) : [];
  for (const orphanPath of orphanPaths) {
    rmSync(path.join(REPOSITORY_ROOT, orphanPath));
  }

  const totals = formatClipTotals(readClipInventory(REPOSITORY_ROOT, speechRequests, city));
  console.log(
    `Made ${missingRequests.length - errors.length}, removed ${orphanPaths.length}. Total: ${totals}.`,
  );
  if (errors.length > 0) {
    throw new Error([...errors, `Failed clips: ${errors.length}`].join('\n'));
  }
});
