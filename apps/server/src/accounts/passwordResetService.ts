// Password reset with a random, expiring, single-use code.
import { randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { RESET_CODE_LENGTH, type ResetConfirmRequest } from '../contract/accounts';
import { type Database, runTransaction } from '../database/connection';
import { HttpError } from '../http/errors';
import type { MailMessage } from '../mail/mailer';
import { hashSecret, verifySecret } from './secrets';
import { deleteAllSessions } from './sessions';
import { accounts, passwordResets } from './tables';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;
const INVALID_CODE_MESSAGE = 'That code is wrong or has expired.';

type PasswordReset = typeof passwordResets.$inferSelect;

function createResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Fudemichi password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in Fudemichi within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this message. Your password has not changed.',
    ].join('\n\n'),
  };
}

/** Replaces the account's reset code. Returns the mail to send, or null for an unknown `email`. */
export async function createResetCode(
  database: Database,
  email: string,
): Promise<MailMessage | null> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  // Hashed before the lookup, so that an unknown email takes about as long.
  const codeHash = await hashSecret(code);
  const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
  if (account === undefined) {
    return null;
  }
  const expiresAt = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
  const reset = { codeHash, attemptCount: 0, expiresAt };
  await database
    .insert(passwordResets)
    .values({ accountId: account.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.accountId, set: reset });
  return createResetMessage(email, code);
}

// One statement checks and counts the attempt, so concurrent guesses cannot exceed the limit.
async function consumeAttempt(
  database: Database,
  email: string,
): Promise<PasswordReset | undefined> {
  const accountIds = database
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.email, email));
  const [reset] = await database
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        inArray(passwordResets.accountId, accountIds),
        lt(passwordResets.attemptCount, MAX_ATTEMPT_COUNT),
        gt(passwordResets.expiresAt, sql`now()`),
      ),
    )
    .returning();
  return reset;
}

/** Sets the new password and ends all of the account's sessions. */
export async function confirmReset(
  database: Database,
  { email, code, password }: ResetConfirmRequest,
): Promise<void> {
  const reset = await consumeAttempt(database, email);
  const isCodeValid = await verifySecret(reset?.codeHash, code);
  if (reset === undefined || !isCodeValid) {
    throw new HttpError(400, INVALID_CODE_MESSAGE);
  }
  const { accountId, codeHash } = reset;
  const passwordHash = await hashSecret(password);
  await runTransaction(database, async transaction => {
    // The account row is locked first, as in account deletion, to rule out a deadlock.
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
    const { rowCount } = await transaction
      .delete(passwordResets)
      .where(and(eq(passwordResets.accountId, accountId), eq(passwordResets.codeHash, codeHash)));
    if (rowCount === 0) {
      // A concurrent request used or replaced the code.
      throw new HttpError(400, INVALID_CODE_MESSAGE);
    }
    await deleteAllSessions(transaction, accountId);
  });
}
