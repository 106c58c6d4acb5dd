/** Crash reports. They carry no personal data beyond the user id. */
export type ErrorSource = 'render' | 'save' | 'sync' | 'session' | 'audio' | 'reminder';

export interface CrashReporter {
  reportError(error: unknown, source: ErrorSource): void;
  setUserId(userId: string | null): void;
}
