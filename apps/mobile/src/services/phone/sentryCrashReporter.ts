/** Sentry behind the crash-report interface. Without a DSN, Sentry is never started. */
import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs record console output and tapped labels, which can hold the player's name.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
    });
  }
  return {
    reportError: (error, source) => Sentry.captureException(error, { tags: { source } }),
    setUserId: userId => Sentry.setUser(userId === null ? null : { id: userId }),
  };
}
