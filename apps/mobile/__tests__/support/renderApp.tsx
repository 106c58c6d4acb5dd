import { render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '../../App';
import { ManualClock } from '../../dev/standIns/ManualClock';
import { MemoryBackend } from '../../dev/standIns/MemoryBackend';
import { MemoryReminders } from '../../dev/standIns/MemoryReminders';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { TypedTimePicker } from '../../dev/standIns/TypedTimePicker';
import { createSeededRandom } from '../../scripts/seededRandom';
import type { Services } from '../../src/services';
import type { ClipPlayerProps } from '../../src/services/clips';

function InstantClipPlayer({ onEnd }: ClipPlayerProps) {
  useEffect(onEnd, [onEnd]);
  return null;
}

/** Pass `storage` and `clock` from `createTestSave` to start on the World Map. */
export function renderApp(overrides: Partial<Services> = {}) {
  const services: Services = {
    storage: new MemoryStorage(),
    openSecureStorage: async () => new MemoryStorage(),
    backend: new MemoryBackend(),
    clock: new ManualClock(),
    random: createSeededRandom(1),
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    reminders: new MemoryReminders(),
    ClipPlayer: InstantClipPlayer,
    TimePicker: TypedTimePicker,
    deviceLanguages: ['en-GB'],
    hideSplash: jest.fn(),
    ...overrides,
  };
  render(<App services={services} />);
  return services;
}
