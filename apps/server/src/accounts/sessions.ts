// Bearer tokens: random, stored only as hashes, and expired after a long idle period.
import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Session } from '../contract/accounts';
import type { QueryRunner } from '../database/connection';
import { createSignInRequiredError } from '../http/errors';
import { sessions } from './tables';

const TOKEN_BYTES = 32;
const EXPIRY_CUTOFF = sql`now() - interval '180 days'`;
// Refreshing `lastUsedAt` at most daily keeps a write out of most requests.
const REFRESH_CUTOFF = sql`now() - interval '1 day'`;

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Also removes the account's expired sessions. */
export async function createSession(database: QueryRunner, accountId: string): Promise<Session> {
  await database
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), lte(sessions.lastUsedAt, EXPIRY_CUTOFF)));
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashToken(token), accountId });
  return { token, userId: accountId };
}

/** Returns the id of the account that `token` belongs to, or throws a 401. */
export async function authenticateToken(database: QueryRunner, token: string): Promise<string> {
  const matchesToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await database
    .select({
      accountId: sessions.accountId,
      needsRefresh: lte(sessions.lastUsedAt, REFRESH_CUTOFF).mapWith(Boolean),
    })
    .from(sessions)
    .where(and(matchesToken, gt(sessions.lastUsedAt, EXPIRY_CUTOFF)));
  if (session === undefined) {
    throw createSignInRequiredError();
  }
  if (session.needsRefresh) {
    await database
      .update(sessions)
      .set({ lastUsedAt: sql`now()` })
      .where(matchesToken);
  }
  return session.accountId;
}

export async function deleteSession(database: QueryRunner, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteAllSessions(database: QueryRunner, accountId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.accountId, accountId));
}
