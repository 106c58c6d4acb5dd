/** The services that ship on the phone. */
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';
import { createMMKV } from 'react-native-mmkv';
import type { Services } from '..';
import { createHttpBackend } from '../../api/httpBackend';
import { BundledClipPlayer } from './bundledClipPlayer';
import { createNotifeeReminders } from './notifeeReminders';
import { openSecureStorage } from './secureStorage';
import { createSentryCrashReporter } from './sentryCrashReporter';
import { SystemTimePicker } from './SystemTimePicker';

export function createPhoneServices(): Services {
  return {
    crashReporter: createSentryCrashReporter(Config.SENTRY_DSN),
    // By default MMKV empties a file that fails its checksum, which would look like a new install.
    storage: createMMKV({ id: 'save', recoveryStrategy: 'recover-on-error' }),
    openSecureStorage,
    backend: Config.API_URL ? createHttpBackend(Config.API_URL) : null,
    clock: { getNow: Date.now },
    random: Math.random,
    reminders: createNotifeeReminders(),
    ClipPlayer: BundledClipPlayer,
    TimePicker: SystemTimePicker,
    deviceLanguages: getLocales().map(locale => locale.languageTag),
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
