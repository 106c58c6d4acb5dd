/** Which failed requests are worth a crash report. */
import { hasStatus, HTTP_STATUS, isConnectionError } from '../../api/errors';
import type { CrashReporter } from '../../services/crashReporter';

/** Being offline, or being signed out by the server, is not a fault. */
export function isExpectedFailure(error: unknown): boolean {
  return isConnectionError(error) || hasStatus(error, HTTP_STATUS.unauthorized);
}

export function reportSyncFailure(crashReporter: CrashReporter, error: unknown): void {
  if (!isExpectedFailure(error)) {
    crashReporter.reportError(error, 'sync');
  }
}
