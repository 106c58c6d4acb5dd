/** Serialises and gzips an upload in slices, because a save can be several megabytes. */
import { Gzip, strToU8 } from 'fflate';
import { getSum } from '../lib/math';
import { forEachInSlices } from '../lib/slices';

/** The request, its `data`, `tables` and each table are split, so a fragment is at most a record. */
const SPLIT_DEPTH = 4;

/** The fragments concatenate to `JSON.stringify(value)`. `value` must be plain JSON data. */
function* generateJsonFragments(value: unknown, splitDepth: number): Generator<string> {
  if (splitDepth === 0 || typeof value !== 'object' || value === null || Array.isArray(value)) {
    yield JSON.stringify(value);
    return;
  }
  yield '{';
  let separator = '';
  for (const [key, child] of Object.entries(value)) {
    yield `${separator}${JSON.stringify(key)}:`;
    yield* generateJsonFragments(child, splitDepth - 1);
    separator = ',';
  }
  yield '}';
}

function concatenateChunks(chunks: Uint8Array[]): ArrayBuffer {
  const bytes = new Uint8Array(getSum(chunks.map(chunk => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

export async function compressJson(value: unknown): Promise<ArrayBuffer> {
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip(chunk => chunks.push(chunk));
  await forEachInSlices(generateJsonFragments(value, SPLIT_DEPTH), fragment =>
    gzip.push(strToU8(fragment)),
  );
  gzip.push(new Uint8Array(), true);
  return concatenateChunks(chunks);
}
