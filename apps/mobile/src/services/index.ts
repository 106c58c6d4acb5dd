/** Everything that differs between the phone, the preview and tests. The entry point hands it in. */
import type { Backend } from '../api/backend';
import type { RandomSource } from '../lib/random';
import type { ClipPlayer } from './clips';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Reminders, TimePicker } from './reminders';
import type { KeyValueStorage } from './storage';

export interface Services {
  storage: KeyValueStorage;
  /** Encrypted storage for the token. Rejects while its key cannot be read. */
  openSecureStorage(): Promise<KeyValueStorage>;
  /** Null when the app is built without a server address. */
  backend: Backend | null;
  clock: Clock;
  random: RandomSource;
  crashReporter: CrashReporter;
  reminders: Reminders;
  ClipPlayer: ClipPlayer;
  TimePicker: TimePicker;
  /** BCP 47 tags, most preferred first. */
  deviceLanguages: readonly string[];
  hideSplash(): void;
}
