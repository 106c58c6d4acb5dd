/** /scores and /leaderboard. */
import type { AxiosInstance } from 'axios';
import { leaderboardSchema } from '../../../server/src/contract/leaderboard';
import type { LeaderboardApi } from './backend';
import { getAuthHeaders } from './client';

export function createLeaderboardApi(client: AxiosInstance): LeaderboardApi {
  return {
    async postScore(token, request) {
      await client.post('/scores', request, { headers: getAuthHeaders(token) });
    },
    async getLeaderboard(game, token) {
      const headers = token === undefined ? {} : getAuthHeaders(token);
      const response = await client.get('/leaderboard', { params: { game }, headers });
      return leaderboardSchema.parse(response.data);
    },
  };
}
