/** Compares the clips on disk with the clips that the content requests. */
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { getSum } from '../../src/lib/math';
import { joinSpellings } from '../content/sentences/joinSpellings';
import { getClipPath, VOICE_DIRECTORY, type SpeechRequest } from './speechRequest';

interface ClipInventory {
  /** One request for each absent clip. A changed line counts here, and its old clip as an orphan. */
  missingRequests: SpeechRequest[];
  /** Paths from the repository root. */
  orphanPaths: string[];
  clipCount: number;
  totalBytes: number;
}

const MAX_TOTAL_BYTES = 30e6;

/** Returns file sizes by path from `rootDirectory`. */
function readClipSizes(rootDirectory: string, clipDirectory: string): Map<string, number> {
  const absoluteDirectory = path.join(rootDirectory, clipDirectory);
  const fileNames = existsSync(absoluteDirectory)
    ? readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    : [];
  return new Map(
    fileNames
      .filter(fileName => fileName.endsWith('.mp3'))
      .map(fileName => [
        path.posix.join(clipDirectory, ...fileName.split(path.sep)),
        statSync(path.join(absoluteDirectory, fileName)).size,
      ]),
  );
}

/** With `cityId`, ignores the requests and the files of every other city. */
export function readClipInventory(
  rootDirectory: string,
  requests: SpeechRequest[],
  cityId?: string,
): ClipInventory {
  const sizes = readClipSizes(rootDirectory, path.posix.join(VOICE_DIRECTORY, cityId ?? ''));
  const requestsByPath = new Map(
    requests
      .filter(request => cityId === undefined || request.directory === cityId)
      .map(request => [getClipPath(request), request]),
  );
  return {
    missingRequests: [...requestsByPath]
      .filter(([clipPath]) => (sizes.get(clipPath) ?? 0) === 0)
      .map(([, request]) => request),
    orphanPaths: [...sizes.keys()].filter(clipPath => !requestsByPath.has(clipPath)),
    clipCount: sizes.size,
    totalBytes: getSum([...sizes.values()]),
  };
}

export function formatClipTotals({ clipCount, totalBytes }: ClipInventory): string {
  return `${clipCount} clips, ${(totalBytes / 1e6).toFixed(1)} MB`;
}

export function listInventoryErrors(inventory: ClipInventory): string[] {
  const errors = [
    ...inventory.missingRequests.map(({ source, tokens }) => {
      const text = joinSpellings(tokens);
      return `${source.file}:${source.line}: The clip for "${text}" is missing or stale`;
    }),
    ...inventory.orphanPaths.map(clipPath => `${clipPath}: No content uses this clip`),
  ];
  if (inventory.totalBytes >= MAX_TOTAL_BYTES) {
    errors.push(
      `${VOICE_DIRECTORY}: ${formatClipTotals(inventory)}; the limit is ${MAX_TOTAL_BYTES / 1e6} MB`,
    );
  }
  return errors;
}
