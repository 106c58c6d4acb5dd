/** The services that ship on the phone. */
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';
import { createMMKV } from 'react-native-mmkv';
import type { Services } from '..';
import { BundledClipPlayer } from './bundledClipPlayer';
import { notifeeReminders } from './notifeeReminders';
import { createSentryCrashReporter } from './sentryCrashReporter';
import { SystemTimePicker } from './SystemTimePicker';

export function createPhoneServices(): Services {
  return {
    crashReporter: createSentryCrashReporter(Config.SENTRY_DSN),
    storage: createMMKV({ id: 'save' }),
    clock: { getNow: Date.now },
    random: Math.random,
    reminders: notifeeReminders,
    ClipPlayer: BundledClipPlayer,
    TimePicker: SystemTimePicker,
    deviceLanguages: getLocales().map(locale => locale.languageTag),
    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
