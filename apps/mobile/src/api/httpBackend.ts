/** The backend over HTTP. */
import { createAccountApi } from './accounts';
import type { Backend } from './backend';
import { createClient } from './client';
import { createLeaderboardApi } from './leaderboard';
import { createSaveApi } from './saves';

export function createHttpBackend(baseUrl: string): Backend {
  const client = createClient(baseUrl);
  return { ...createAccountApi(client), ...createSaveApi(client), ...createLeaderboardApi(client) };
}
