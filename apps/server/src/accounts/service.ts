// Registration, login, renaming and account deletion.
import { and, eq } from 'drizzle-orm';
import type { LoginRequest, RegisterRequest, Session } from '../contract/accounts';
import { type Database, runTransaction } from '../database/connection';
import { HttpError } from '../http/errors';
import { hashSecret, verifySecret } from './secrets';
import { createSession } from './sessions';
import { accounts } from './tables';

const INVALID_CREDENTIALS_MESSAGE = 'Wrong email or password.';

export async function createAccount(
  database: Database,
  { email, password, displayName }: RegisterRequest,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return runTransaction(database, async transaction => {
    const [account] = await transaction
      .insert(accounts)
      .values({ email, passwordHash, displayName })
      .onConflictDoNothing({ target: accounts.email })
      .returning({ id: accounts.id });
    if (account === undefined) {
      throw new HttpError(409, 'An account with this email already exists.');
    }
    return createSession(transaction, account.id);
  });
}

export async function logIn(
  database: Database,
  { email, password }: LoginRequest,
): Promise<Session> {
  const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
  const isPasswordValid = await verifySecret(account?.passwordHash, password);
  if (account === undefined || !isPasswordValid) {
    throw new HttpError(401, INVALID_CREDENTIALS_MESSAGE);
  }
  return runTransaction(database, async transaction => {
    // Rechecked under a lock, so that a login cannot outlive a concurrent password reset.
    const [unchangedAccount] = await transaction
      .select({ id: accounts.id })
      .from(accounts)
      .where(and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash)))
      .for('share');
    if (unchangedAccount === undefined) {
      throw new HttpError(401, INVALID_CREDENTIALS_MESSAGE);
    }
    return createSession(transaction, account.id);
  });
}

export async function renameAccount(
  database: Database,
  accountId: string,
  displayName: string,
): Promise<void> {
  await database.update(accounts).set({ displayName }).where(eq(accounts.id, accountId));
}

/** The account's sessions, save and scores are deleted by cascade. */
export async function deleteAccount(
  database: Database,
  accountId: string,
  password: string,
): Promise<void> {
  const [account] = await database.select().from(accounts).where(eq(accounts.id, accountId));
  if (!(await verifySecret(account?.passwordHash, password))) {
    // Not 401, on which the app signs the player out.
    throw new HttpError(403, 'Wrong password.');
  }
  await database.delete(accounts).where(eq(accounts.id, accountId));
}
