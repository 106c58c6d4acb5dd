// Two instances on one database.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createClient,
  createEmail,
  createSignedInClient,
  listSortedStatuses,
  runConcurrently,
} from './support/client';
import { setUpServer } from './support/fixture';
import { startInstance } from './support/instance';
import { createScratchDatabase } from './support/scratchDatabase';

describe('two instances', () => {
  const server = setUpServer({
    rateLimits: { loginsPerEmail: { maxRequests: 1, windowSeconds: 60 } },
  });

  /** Returns one player, and ten clients of theirs split between two instances. */
  async function connectToBothInstances() {
    const player = await server.registerPlayer();
    const secondClient = createSignedInClient(await server.addInstance(), player.token);
    const clients = Array.from({ length: 10 }, (_, index) => (index % 2 ? player : secondClient));
    return { player, clients };
  }

  it('start together on an empty database', async context => {
    const database = await createScratchDatabase();
    context.after(database.drop);
    const responses = await runConcurrently(2, async () => {
      const instance = await startInstance(database.url);
      return createClient(instance.listeningOrigin)
        .getLeaderboard()
        .finally(() => instance.close());
    });
    assert.deepEqual(listSortedStatuses(responses), [200, 200]);
  });

  it('store exactly one of ten simultaneous uploads from one version', async () => {
    const { player, clients } = await connectToBothInstances();
    await player.putSave({});
    const responses = await Promise.all(
      clients.map((client, index) => client.putSave({ index }, 1)),
    );
    assert.deepEqual(listSortedStatuses(responses), [200, ...Array(9).fill(409)]);
    const winnerIndex = responses.findIndex(response => response.status === 200);
    assert.deepEqual((await player.getSave()).body.data, { index: winnerIndex });
  });

  it('count a score id once when it arrives ten times simultaneously', async () => {
    const { clients } = await connectToBothInstances();
    const responses = await Promise.all(
      clients.map(client => client.postScore(100, { id: 'round-1' })),
    );
    assert.deepEqual(listSortedStatuses(responses), Array(10).fill(204));
    assert.deepEqual(await server.database.query('select id from scores'), [{ id: 'round-1' }]);
  });

  it('share their rate limits', async () => {
    const email = createEmail();
    const secondClient = createClient(await server.addInstance());
    await server.guest.logIn(email);
    assert.equal((await secondClient.logIn(email)).status, 429);
  });
});
