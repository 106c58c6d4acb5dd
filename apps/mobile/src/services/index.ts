/** Everything that differs between the phone, the preview and tests. The entry point hands it in. */
import type { RandomSource } from '../lib/random';
import type { ClipPlayer } from './clips';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Reminders, TimePicker } from './reminders';
import type { KeyValueStorage } from './storage';

export interface Services {
  storage: KeyValueStorage;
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
