// The cloud save: versions, compression and limits.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import {
  cloudSaveSchema,
  MAX_EARLIER_VERSION_COUNT,
  MAX_SAVE_BYTES,
  MAX_SAVE_DEPTH,
} from '../src/contract/saves';
import { type Client, createUpload, listSortedStatuses, runConcurrently } from './support/client';
import { setUpServer } from './support/fixture';

function compressUpload(data: unknown) {
  return gzipSync(JSON.stringify(createUpload(data)));
}

function putGzip(client: Client, body: Buffer) {
  return client.sendRaw('PUT', '/save', body, { 'content-encoding': 'gzip' });
}

function putSaveFromVersion(client: Client, version: number, versionId: string) {
  const { data, meta } = createUpload({}, version);
  return client.sendJson('PUT', '/save', { data, meta: { ...meta, versionId } });
}

function createDataOfSize(byteCount: number) {
  return { text: 'x'.repeat(byteCount - '{"text":""}'.length) };
}

// Built as text, because JSON.stringify overflows the stack at great depth.
function putNestedSave(client: Client, depth: number) {
  const data = `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;
  const meta = JSON.stringify(createUpload({}).meta);
  return client.sendRaw('PUT', '/save', `{"data":${data},"meta":${meta}}`);
}

describe('cloud save', () => {
  const server = setUpServer();

  it('answers 404 before the first upload', async () => {
    const player = await server.registerPlayer();
    assert.equal((await player.getSave()).status, 404);
  });

  it('returns the upload with its version and device', async () => {
    const player = await server.registerPlayer();
    const data = { format: 1, items: ['猫', '🐈'] };
    const { versionId, updatedAt } = (await player.putSave(data, 0, 'tablet')).body;
    const save = cloudSaveSchema.parse((await player.getSave()).body);
    assert.deepEqual(save, {
      version: 1,
      versionId,
      earlierVersionIds: [],
      deviceId: 'tablet',
      updatedAt,
      data,
    });
  });

  it('accepts an upload from the current version', async () => {
    const player = await server.registerPlayer();
    await player.putSave({ step: 1 });
    assert.equal((await player.putSave({ step: 2 }, 1)).body.version, 2);
    assert.deepEqual((await player.getSave()).body.data, { step: 2 });
  });

  for (const version of [0, 2, Number.MAX_SAFE_INTEGER]) {
    it(`keeps version 1 against an upload from version ${version}`, async () => {
      const player = await server.registerPlayer();
      await player.putSave({ step: 1 });
      assert.equal((await player.putSave({ step: 2 }, version)).status, 409);
      assert.deepEqual((await player.getSave()).body.data, { step: 1 });
    });
  }

  for (const version of [0, 1, 7]) {
    it(`lets one simultaneous upload from version ${version} fill an empty account`, async () => {
      const player = await server.registerPlayer();
      const responses = await runConcurrently(3, index => player.putSave({ index }, version));
      assert.deepEqual(listSortedStatuses(responses), [200, 409, 409]);
    });
  }

  it('accepts an upload from the current version id', async () => {
    const player = await server.registerPlayer();
    const { version, versionId } = (await player.putSave({})).body;
    assert.equal((await putSaveFromVersion(player, version, versionId)).status, 200);
  });

  it('refuses an upload from the current version number with another id', async () => {
    const player = await server.registerPlayer();
    const { version } = (await player.putSave({})).body;
    assert.equal((await putSaveFromVersion(player, version, randomUUID())).status, 409);
  });

  it('lists the ids of earlier versions, newest first', async () => {
    const player = await server.registerPlayer();
    const first = (await player.putSave({}, 0)).body;
    const second = (await player.putSave({}, 1)).body;
    await player.putSave({}, 2);
    const { earlierVersionIds } = (await player.getSave()).body;
    assert.deepEqual(earlierVersionIds, [second.versionId, first.versionId]);
  });

  it('drops the oldest version id at the limit', async () => {
    const player = await server.registerPlayer();
    const { versionId } = (await player.putSave({})).body;
    const storedIds = Array.from({ length: MAX_EARLIER_VERSION_COUNT }, () => randomUUID());
    await server.database.query('update saves set earlier_version_ids = $1', [storedIds]);
    await player.putSave({}, 1);
    const { earlierVersionIds } = (await player.getSave()).body;
    assert.deepEqual(earlierVersionIds, [versionId, ...storedIds.slice(0, -1)]);
  });

  it('answers 404 after a deletion', async () => {
    const player = await server.registerPlayer();
    await player.putSave({});
    assert.equal((await player.deleteSave()).status, 204);
    assert.equal((await player.getSave()).status, 404);
  });

  it('does not repeat a version after a deletion', async () => {
    const player = await server.registerPlayer();
    await player.putSave({});
    await player.deleteSave();
    assert.equal((await player.putSave({}, 0)).body.version, 2);
  });

  it("keeps one player's save out of another's reach", async () => {
    const [owner, other] = [await server.registerPlayer(), await server.registerPlayer()];
    await owner.putSave({ name: 'owner' });
    assert.equal((await other.getSave()).status, 404);
    await other.putSave({ name: 'other' }, 1);
    await other.deleteSave();
    assert.deepEqual((await owner.getSave()).body.data, { name: 'owner' });
  });

  it('round-trips NUL and lone surrogates', async () => {
    const player = await server.registerPlayer();
    const data = { 'key\0': 'a\0b', '\udc00': '\ud800' };
    await player.putSave(data);
    assert.deepEqual((await player.getSave()).body.data, data);
  });

  it('round-trips a gzip upload of exactly the size limit', async () => {
    const player = await server.registerPlayer();
    const data = createDataOfSize(MAX_SAVE_BYTES);
    assert.equal((await putGzip(player, compressUpload(data))).status, 200);
    assert.deepEqual((await player.getSave()).body.data, data);
  });

  for (const byteCount of [MAX_SAVE_BYTES + 1, MAX_SAVE_BYTES * 4]) {
    it(`rejects an upload that decompresses to ${byteCount} bytes`, async () => {
      const player = await server.registerPlayer();
      const body = compressUpload(createDataOfSize(byteCount));
      assert.equal((await putGzip(player, body)).status, 413);
      assert.equal((await player.getSave()).status, 404);
    });
  }

  it('rejects truncated gzip', async () => {
    const player = await server.registerPlayer();
    assert.equal((await putGzip(player, compressUpload({}).subarray(0, 30))).status, 400);
  });

  it('compresses a download', async () => {
    const player = await server.registerPlayer();
    await player.putSave(createDataOfSize(10_000));
    assert.equal((await player.getSave()).headers.get('content-encoding'), 'gzip');
  });

  it('accepts nesting up to the limit', async () => {
    const player = await server.registerPlayer();
    assert.equal((await putNestedSave(player, MAX_SAVE_DEPTH)).status, 200);
  });

  for (const depth of [MAX_SAVE_DEPTH + 1, 100_000]) {
    it(`rejects ${depth} levels of nesting`, async () => {
      const player = await server.registerPlayer();
      assert.equal((await putNestedSave(player, depth)).status, 400);
    });
  }
});
