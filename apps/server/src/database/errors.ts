// Classifies and describes the errors of Drizzle and node-postgres.
import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

// SQLSTATE: connection, authorization, missing database, resources, shutdown, connections
// disallowed, and read-only after a failover.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|57|55000|25006)/;
const FOREIGN_KEY_VIOLATION = '23503';
// node-postgres gives these errors no code.
const CONNECTION_FAILURE_MESSAGE =
  /Connection terminated|timeout exceeded|Query read timeout|not queryable/;

/** Drizzle's wrapper quotes the query's parameters, so only the unwrapped error may be logged. */
export function unwrapError(error: unknown): Error {
  if (error instanceof DrizzleQueryError) {
    return unwrapError(error.cause);
  }
  // Node reports one error for each address of a host name.
  if (error instanceof AggregateError) {
    return unwrapError(error.errors[0]);
  }
  return error instanceof Error ? error : new Error(String(error));
}

export function describeError(error: unknown): string {
  return unwrapError(error).message;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapError(error);
  if (cause instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  }
  return 'syscall' in cause || CONNECTION_FAILURE_MESSAGE.test(cause.message);
}

export function isForeignKeyViolation(error: unknown): boolean {
  const cause = unwrapError(error);
  return cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION;
}
