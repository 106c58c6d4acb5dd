/** The services of the browser preview: the shipped adapters where they run, stand-ins elsewhere. */
import type { Services } from '../src/services';
import type { KeyValueStorage } from '../src/services/storage';
import { createVideoClipPlayer } from '../src/services/videoClipPlayer';
import { createPreviewBackend } from './previewBackend';
import { MemoryReminders } from './standIns/MemoryReminders';
import { offsetClock } from './standIns/offsetClock';
import { TypedTimePicker } from './standIns/TypedTimePicker';

export function createPreviewServices(storage: KeyValueStorage): Services {
  const parameters = new URLSearchParams(location.search);
  return {
    storage,
    ...createPreviewBackend(parameters),
    clock: offsetClock,
    random: Math.random,
    crashReporter: {
      reportError: (error, source) => console.error(`Crash report (${source})`, error),
      setUserId: () => {},
    },
    reminders: new MemoryReminders(parameters.get('notifications') !== 'denied'),
    ClipPlayer: createVideoClipPlayer({
      resolveSource: path => ({ uri: path.replace('apps/mobile', '') }),
      // react-native-video's web build reads the volume as a percentage.
      maxVolume: 100,
    }),
    TimePicker: TypedTimePicker,
    deviceLanguages: navigator.languages,
    hideSplash: () => {},
  };
}
