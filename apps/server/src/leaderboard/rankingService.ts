// Reading the board. Its queries are prepared once, because this is the most frequent request.
import { and, asc, count, desc, eq, gt, lt, type SQL, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { type Game, type Leaderboard, LEADERBOARD_SIZE } from '../contract/leaderboard';
import type { Database } from '../database/connection';
import { bestScores, scoreCounts } from './tables';

/** `accountId` is null for a caller who is signed out. */
type LeaderboardReader = (game: Game, accountId: string | null) => Promise<Leaderboard>;

const ownBest = alias(bestScores, 'own_best');

// Sums the histogram, which has at most 10,000 rows per game, instead of counting players.
function buildRankExpression(database: Database): SQL<number> {
  const higherCount = database
    .select({ value: sum(scoreCounts.playerCount) })
    .from(scoreCounts)
    .where(and(eq(scoreCounts.game, ownBest.game), gt(scoreCounts.score, ownBest.score)));
  const earlierTieCount = database
    .select({ value: count() })
    .from(bestScores)
    .where(
      and(
        eq(bestScores.game, ownBest.game),
        eq(bestScores.score, ownBest.score),
        lt(bestScores.postSequence, ownBest.postSequence),
      ),
    );
  return sql`1 + coalesce(${higherCount}, 0) + ${earlierTieCount}`.mapWith(Number);
}

export function createLeaderboardReader(database: Database): LeaderboardReader {
  const topScoresQuery = database
    .select({ displayName: accounts.displayName, score: bestScores.score })
    .from(bestScores)
    .innerJoin(accounts, eq(accounts.id, bestScores.accountId))
    .where(eq(bestScores.game, sql.placeholder('game')))
    .orderBy(desc(bestScores.score), asc(bestScores.postSequence))
    .limit(LEADERBOARD_SIZE)
    .prepare('top_scores');
  const ownRankQuery = database
    .select({ rank: buildRankExpression(database), score: ownBest.score })
    .from(ownBest)
    .where(
      and(
        eq(ownBest.accountId, sql.placeholder('accountId')),
        eq(ownBest.game, sql.placeholder('game')),
      ),
    )
    .prepare('own_rank');

  return async (game, accountId) => {
    const topScores = await topScoresQuery.execute({ game });
    const [ownRank] = accountId === null ? [] : await ownRankQuery.execute({ game, accountId });
    return {
      top: topScores.map((row, index) => ({ rank: index + 1, ...row })),
      me: ownRank ?? null,
    };
  };
}
