// The database going away and coming back.
import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { listSortedStatuses, registerPlayer } from './support/client';
import { startDatabaseProxy } from './support/databaseProxy';
import { setUpServer } from './support/fixture';

describe('database outage', () => {
  const server = setUpServer();

  async function connectThroughProxy(context: TestContext) {
    const proxy = await startDatabaseProxy(server.database.url);
    context.after(proxy.stop);
    const origin = await server.addInstance({ environment: { DATABASE_URL: proxy.url } });
    return { proxy, player: await registerPlayer(origin) };
  }

  it('answers 503 while the database is away', async context => {
    const { proxy, player } = await connectThroughProxy(context);
    await proxy.stop();
    const responses = await Promise.all([
      player.getHealth(),
      player.logIn(player.email),
      player.putSave({}),
      player.postScore(10),
      player.getLeaderboard(),
    ]);
    assert.deepEqual(listSortedStatuses(responses), Array(5).fill(503));
  });

  it('recovers when the database is back', async context => {
    const { proxy, player } = await connectThroughProxy(context);
    await player.putSave({ step: 1 });
    await proxy.stop();
    assert.equal((await player.getSave()).status, 503);
    await proxy.restart();
    assert.deepEqual((await player.getSave()).body.data, { step: 1 });
  });

  it('accepts the retry of a score whose transaction was cut', async context => {
    const { proxy, player } = await connectThroughProxy(context);
    proxy.disconnectOnQuery('insert into "best_scores"');
    assert.equal((await player.postScore(10, { id: 'round-1' })).status, 503);
    await player.postScore(10, { id: 'round-1' });
    assert.deepEqual((await player.getLeaderboard()).body.me, { rank: 1, score: 10 });
  });

  it('times out and replaces a connection that stops answering', async context => {
    const { proxy, player } = await connectThroughProxy(context);
    proxy.discardTraffic();
    assert.equal((await player.getHealth()).status, 503);
    assert.equal((await player.getHealth()).status, 200);
  });
});
