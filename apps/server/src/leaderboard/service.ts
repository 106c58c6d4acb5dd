// Posting scores and reading the board.
import { and, asc, count, desc, eq, gt, lt, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import {
  type Game,
  type Leaderboard,
  LEADERBOARD_SIZE,
  type PostScoreRequest,
} from '../contract/leaderboard';
import { type Database, runTransaction } from '../database/connection';
import { bestScores, scoreCounts, scores } from './tables';

/** Idempotent: an `id` that the account has already posted changes nothing. */
export async function postScore(
  database: Database,
  accountId: string,
  { id, game, score, at }: PostScoreRequest,
): Promise<void> {
  await runTransaction(database, async transaction => {
    const [inserted] = await transaction
      .insert(scores)
      .values({ accountId, id, game, score, playedAt: at })
      .onConflictDoNothing()
      .returning({ postSequence: scores.postSequence });
    if (inserted === undefined) {
      return;
    }
    const { postSequence } = inserted;
    await transaction
      .insert(bestScores)
      .values({ accountId, game, score, postSequence })
      .onConflictDoUpdate({
        target: [bestScores.accountId, bestScores.game],
        set: { score, postSequence },
        setWhere: lt(bestScores.score, score),
      });
  });
}

async function listTopScores(database: Database, game: Game): Promise<Leaderboard['top']> {
  const rows = await database
    .select({ displayName: accounts.displayName, score: bestScores.score })
    .from(bestScores)
    .innerJoin(accounts, eq(accounts.id, bestScores.accountId))
    .where(eq(bestScores.game, game))
    .orderBy(desc(bestScores.score), asc(bestScores.postSequence))
    .limit(LEADERBOARD_SIZE);
  return rows.map((row, index) => ({ rank: index + 1, ...row }));
}

// Sums the histogram, which has at most 10,000 rows per game, instead of counting players.
async function findOwnRank(
  database: Database,
  game: Game,
  accountId: string,
): Promise<Leaderboard['me']> {
  const own = alias(bestScores, 'own');
  const higherCount = database
    .select({ value: sum(scoreCounts.playerCount) })
    .from(scoreCounts)
    .where(and(eq(scoreCounts.game, game), gt(scoreCounts.score, own.score)));
  const earlierTieCount = database
    .select({ value: count() })
    .from(bestScores)
    .where(
      and(
        eq(bestScores.game, game),
        eq(bestScores.score, own.score),
        lt(bestScores.postSequence, own.postSequence),
      ),
    );
  const [row] = await database
    .select({
      rank: sql`1 + coalesce(${higherCount}, 0) + ${earlierTieCount}`.mapWith(Number),
      score: own.score,
    })
    .from(own)
    .where(and(eq(own.accountId, accountId), eq(own.game, game)));
  return row ?? null;
}

/** `accountId` is null for a caller who is signed out. */
export async function getLeaderboard(
  database: Database,
  game: Game,
  accountId: string | null,
): Promise<Leaderboard> {
  const top = await listTopScores(database, game);
  const me = accountId === null ? null : await findOwnRank(database, game, accountId);
  return { top, me };
}
