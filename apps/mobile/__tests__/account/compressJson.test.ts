import fc from 'fast-check';
import { gunzipSync } from 'node:zlib';
import { compressJson } from '../../src/api/compressJson';
import { forEachInSlices } from '../../src/lib/slices';

test('any JSON value decompresses to its JSON text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue({ maxDepth: 6, stringUnit: 'binary' }), async value => {
      expect(gunzipSync(Buffer.from(await compressJson(value))).toString()).toBe(
        JSON.stringify(value),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a long loop lets other work run before it ends', async () => {
  let now = 0;
  const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => now);
  const events = [];
  setTimeout(() => events.push('other work'), 0);
  await forEachInSlices(['first', 'second'], value => {
    events.push(value);
    now += 100;
  });
  nowSpy.mockRestore();
  expect(events).toEqual(['first', 'other work', 'second']);
});
