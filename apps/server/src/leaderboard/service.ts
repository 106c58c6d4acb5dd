// Posting scores.
import { lt } from 'drizzle-orm';
import type { PostScoreRequest } from '../contract/leaderboard';
import { type Database, runTransaction } from '../database/connection';
import { bestScores, scores } from './tables';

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
