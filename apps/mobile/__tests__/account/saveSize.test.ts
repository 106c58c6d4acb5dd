import { gunzipSync } from 'node:zlib';
import { MAX_SAVE_BYTES } from '../../../server/src/contract/saves';
import { playFinishedGame, writeGlyphs } from '../../dev/finishedGame';
import { REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { compressJson } from '../../src/api/compressJson';
import { listGlyphCharacters } from '../../src/data/glyphs';
import { findGlyphItem } from '../../src/data/items';
import { exportSave } from '../../src/store/wholeSave';
import { createTestSave } from '../support/testSave';

const UPLINK_BYTES_PER_MS = 125;
/** Left for the handshake, packet headers and the server. */
const OVERHEAD_MS = 2000;

let storySnapshot;
let fullSnapshot;

beforeAll(() => {
  const { save, clock } = createTestSave();
  playFinishedGame(save, clock);
  writeGlyphs(
    save,
    listGlyphCharacters().filter(glyph => findGlyphItem(glyph)),
  );
  storySnapshot = exportSave(save);
  writeGlyphs(
    save,
    listGlyphCharacters().filter(glyph => !findGlyphItem(glyph)),
  );
  fullSnapshot = exportSave(save);
});

test('a finished game with three years of reviews and every character written fits the limit', () => {
  expect(Object.keys(fullSnapshot.tables.glyphInk)).toHaveLength(listGlyphCharacters().length);
  expect(Buffer.byteLength(JSON.stringify(fullSnapshot))).toBeLessThan(MAX_SAVE_BYTES);
});

test('a finished story compresses enough to upload within the timeout at 1 Mbit/s', async () => {
  const body = await compressJson({ data: storySnapshot });
  expect(body.byteLength).toBeLessThan((REQUEST_TIMEOUT_MS - OVERHEAD_MS) * UPLINK_BYTES_PER_MS);
});

test('the largest save survives compression in slices', async () => {
  const body = await compressJson({ data: fullSnapshot });
  const expectedBytes = Buffer.from(JSON.stringify({ data: fullSnapshot }));
  expect(gunzipSync(Buffer.from(body)).equals(expectedBytes)).toBe(true);
});
