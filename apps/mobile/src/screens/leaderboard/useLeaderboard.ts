/** The top scores of a game, with the player's own rank when they are signed in. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Game, Leaderboard } from '../../../../server/src/contract/leaderboard';
import { useAccount, useSession } from '../../hooks/useAccount';
import { useSaveSelector } from '../../hooks/useSave';
import { findQueuedScore } from '../../store/scores';

export function useLeaderboard(game: Game): UseQueryResult<Leaderboard> {
  const { sessions } = useAccount();
  const userId = useSession()?.userId;
  // Part of the key, so that the board is fetched again once a queued score is posted.
  const queuedScoreId = useSaveSelector(save => findQueuedScore(save, game)?.id);
  return useQuery({
    queryKey: ['leaderboard', game, userId, queuedScoreId],
    queryFn: () =>
      userId === undefined
        ? sessions.getBackend().getLeaderboard(game)
        : sessions.runAuthenticated((backend, { token }) => backend.getLeaderboard(game, token)),
  });
}
