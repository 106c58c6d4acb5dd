/** The top scores of a game, with the player's own rank when they are signed in. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Game, Leaderboard } from '../../../../server/src/contract/leaderboard';
import { useAccount, useSession } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useSave';

export function useLeaderboard(game: Game): UseQueryResult<Leaderboard> {
  const { sessions } = useAccount();
  const userId = useSession()?.userId;
  // Part of the key, so that the board is fetched again once the best score is posted.
  const isBestPosted = useRecord('scores', game)?.posted;
  return useQuery({
    queryKey: ['leaderboard', game, userId, isBestPosted],
    queryFn: () =>
      userId === undefined
        ? sessions.getBackend().getLeaderboard(game)
        : sessions.runAuthenticated((backend, { token }) => backend.getLeaderboard(game, token)),
  });
}
