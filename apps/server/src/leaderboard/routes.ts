// The routes of the leaderboard.
import { authenticateToken } from '../accounts/sessions';
import {
  leaderboardQuerySchema,
  leaderboardSchema,
  postScoreRequestSchema,
} from '../contract/leaderboard';
import type { RoutePlugin } from '../http/context';
import { createWriteHook, getBearerToken } from '../http/hooks';
import { createLeaderboardReader } from './rankingService';
import { postScore } from './service';

export const registerLeaderboardRoutes: RoutePlugin = async (app, context) => {
  const { database } = context;
  const readLeaderboard = createLeaderboardReader(database);

  app.post(
    '/scores',
    { onRequest: createWriteHook(context), schema: { body: postScoreRequestSchema } },
    async (request, reply) => {
      await postScore(database, request.accountId, request.body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/leaderboard',
    { schema: { querystring: leaderboardQuerySchema, response: { 200: leaderboardSchema } } },
    async request => {
      const accountId = request.headers.authorization
        ? await authenticateToken(database, getBearerToken(request))
        : null;
      return readLeaderboard(request.query.game, accountId);
    },
  );
};
