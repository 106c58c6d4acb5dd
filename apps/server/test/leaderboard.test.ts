// Posting scores and ranking players.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { listSortedStatuses, runConcurrently } from './support/client';
import { setUpServer } from './support/fixture';
import { seedPlayers } from './support/seedPlayers';

describe('leaderboard', () => {
  const server = setUpServer();

  it("shows each player's best score to a signed-out caller", async () => {
    const player = await server.registerPlayer('さくら');
    for (const score of [100, 9999, 0]) {
      await player.postScore(score);
    }
    assert.deepEqual((await server.guest.getLeaderboard()).body, {
      top: [{ rank: 1, displayName: 'さくら', score: 9999 }],
      me: null,
    });
  });

  it('keeps a separate board for each game', async () => {
    const player = await server.registerPlayer();
    await player.postScore(100);
    assert.deepEqual((await player.getLeaderboard('kanji')).body, { top: [], me: null });
  });

  it('gives a tie to the earlier post, whatever time the client reports', async () => {
    const [first, second] = [await server.registerPlayer('First'), await server.registerPlayer()];
    await first.postScore(100, { at: '9999-12-31T23:59:59-10:00' });
    await second.postScore(100, { at: '0000-01-01T00:00:00Z' });
    const { top, me } = (await second.getLeaderboard()).body;
    assert.equal(top[0].displayName, 'First');
    assert.equal(me.rank, 2);
  });

  it('keeps the rank of a player who equals their own best', async () => {
    const [first, second] = [await server.registerPlayer(), await server.registerPlayer()];
    for (const player of [first, second, first]) {
      await player.postScore(100);
    }
    assert.equal((await first.getLeaderboard()).body.me.rank, 1);
  });

  it('accepts and ignores a repeated id', async () => {
    const player = await server.registerPlayer();
    await player.postScore(100, { id: 'round-1' });
    assert.equal((await player.postScore(500, { id: 'round-1' })).status, 204);
    assert.equal((await player.getLeaderboard()).body.me.score, 100);
  });

  for (const score of [-1, 10_000, 1.5, '100', null]) {
    it(`rejects the score ${JSON.stringify(score)}`, async () => {
      const player = await server.registerPlayer();
      assert.equal((await player.postScore(score)).status, 400);
      assert.deepEqual((await player.getLeaderboard()).body.top, []);
    });
  }

  it('lists 100 players and ranks a caller below them', async () => {
    await seedPlayers(
      server.database,
      Array.from({ length: 150 }, (_, index) => index),
    );
    const player = await server.registerPlayer();
    await player.postScore(10);
    const { top, me } = (await player.getLeaderboard()).body;
    assert.equal(top.length, 100);
    assert.deepEqual(me, { rank: 141, score: 10 });
  });

  it('follows a change of name', async () => {
    const player = await server.registerPlayer();
    await player.postScore(100);
    await player.sendJson('PATCH', '/account', { displayName: '\u3000José ' });
    assert.equal((await player.getLeaderboard()).body.top[0].displayName, 'José');
  });

  it('rejects a change to a profane name', async () => {
    const player = await server.registerPlayer();
    assert.equal(
      (await player.sendJson('PATCH', '/account', { displayName: 'merde' })).status,
      400,
    );
  });

  it('moves players up when an account is deleted', async () => {
    const [first, second] = [await server.registerPlayer(), await server.registerPlayer()];
    await first.postScore(200);
    await second.postScore(100);
    await first.deleteAccount();
    assert.equal((await second.getLeaderboard()).body.me.rank, 1);
  });

  it('keeps own ranks consistent with the list under concurrent posts', async () => {
    const players = await runConcurrently(8, async index => ({
      client: await server.registerPlayer(`Player ${index}`),
      scores: fc.sample(fc.nat(30), { seed: index, numRuns: 10, unbiased: true }),
    }));
    const responses = await Promise.all(
      players.flatMap(({ client, scores }) => scores.map(score => client.postScore(score))),
    );
    assert.deepEqual(listSortedStatuses(responses), Array(80).fill(204));
    for (const [index, { client, scores }] of players.entries()) {
      const { top, me } = (await client.getLeaderboard()).body;
      const expected = {
        rank: me.rank,
        displayName: `Player ${index}`,
        score: Math.max(...scores),
      };
      assert.deepEqual(top[me.rank - 1], expected);
    }
  });
});
