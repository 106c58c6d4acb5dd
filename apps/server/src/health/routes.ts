// The readiness probe: 200 while the database answers, otherwise 503.
import { sql } from 'drizzle-orm';
import type { RoutePlugin } from '../http/context';

export const registerHealthRoutes: RoutePlugin = async (app, { database }) => {
  app.get('/health', { logLevel: 'silent' }, async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });
};
