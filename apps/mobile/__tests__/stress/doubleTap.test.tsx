import { act, fireEvent, screen } from '@testing-library/react-native';
import { useIsGuardActive } from '../../src/store/doubleTapGuard';
import { BACKUP_KEY } from '../../src/store/save/backup';
import { exportSave } from '../../src/store/wholeSave';
import type { TestDevice } from '../account/TestDevice';
import { openObservedSave } from '../save/saveFixtures';
import { renderApp } from '../support/renderApp';
import { advanceTimers, getStackProps, openRoute } from '../support/routes';
import { ACCOUNT_CONTROLS } from './controls/account';
import {
  createDeviceFactory,
  createLabelQuery,
  type Control,
  type ElementQuery,
} from './controls/control';
import { LESSON_CONTROLS } from './controls/lesson';
import { PROFILE_CONTROLS, SWITCHES } from './controls/profile';
import { QUESTION_CONTROLS } from './controls/questions';
import { STORY_CONTROLS } from './controls/story';
import { WRITING_CONTROLS } from './controls/writing';

const BUTTONS = {
  ...ACCOUNT_CONTROLS,
  ...LESSON_CONTROLS,
  ...PROFILE_CONTROLS,
  ...QUESTION_CONTROLS,
  ...STORY_CONTROLS,
  ...WRITING_CONTROLS,
};
const MUTATING_METHOD_NAMES = [
  'registerAccount',
  'logIn',
  'deleteAccount',
  'putSave',
  'deleteSave',
  'postScore',
];
const TAP_INTERVAL_MS = 100;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 5;

// The preset's mocks record every rendered component, and would keep each app in memory.
afterEach(() => jest.clearAllMocks());

async function pressOnce(getElement: ElementQuery) {
  await act(async () => fireEvent.press(getElement()));
}

/** React renders only when the outer `act` ends. */
async function pressTwiceBeforeRender(getElement: ElementQuery) {
  const element = getElement();
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

/** Throws if the element is gone and the guard is off: the tap would hit whatever replaced it. */
async function pressAgainAfterRender(getElement: ElementQuery) {
  await advanceTimers(TAP_INTERVAL_MS);
  if (!useIsGuardActive.getState()) {
    await pressOnce(getElement);
  }
}

async function pressRepeatedly(getElement: ElementQuery) {
  await pressTwiceBeforeRender(getElement);
  await pressAgainAfterRender(getElement);
}

/** Leaves out what differs between equal runs: random ids, and the count of writes. */
function readStoredState({ services: { storage } }: TestDevice) {
  const { save } = openObservedSave(storage);
  const state = {
    tables: save && exportSave(save).tables,
    meta: save && { ...save.getMeta(), revision: undefined },
    backup: storage.getString(BACKUP_KEY),
  };
  return JSON.parse(JSON.stringify(state).replace(UUID_PATTERN, 'uuid'));
}

async function openControl({ createDevice, route, prepareScreen }: Control) {
  const device = await createDevice();
  renderApp(device.services);
  await advanceTimers();
  if (route) {
    await openRoute(...route);
  }
  await prepareScreen?.(device);
  await advanceTimers();
  return device;
}

/** Presses the control in a new app, and returns what that stored, sent and opened. */
async function observePresses(control: Control, pressElement: typeof pressOnce) {
  const device = await openControl(control);
  const initialState = readStoredState(device);
  const spies = MUTATING_METHOD_NAMES.map(name => jest.spyOn(device.services.backend, name));
  await pressElement(control.getElement);
  await advanceTimers();
  await control.finishActivity?.(device);
  const effects = {
    initialState,
    finalState: readStoredState(device),
    requestCounts: spies.map((spy, index) => [MUTATING_METHOD_NAMES[index], spy.mock.calls.length]),
    routeNames: getStackProps().state.routes.map(route => route.name),
  };
  screen.unmount();
  return effects;
}

test.each(Object.entries(BUTTONS))(
  '%s counts presses before and after a render as one',
  async (_, control) => {
    const expectedEffects = await observePresses(control, pressOnce);
    expect(expectedEffects.finalState).not.toEqual(expectedEffects.initialState);
    expect(await observePresses(control, pressRepeatedly)).toEqual(expectedEffects);
  },
);

test('two presses of Back before a render close one screen', async () => {
  const getElement = createLabelQuery('Back');
  await openControl({
    createDevice: createDeviceFactory(),
    route: ['Progress'],
    prepareScreen: () => openRoute('Credits'),
    getElement,
  });
  await pressTwiceBeforeRender(getElement);
  expect(getStackProps().state.routes.map(route => route.name)).toEqual(['Tabs', 'Progress']);
});

describe.each(Object.entries(SWITCHES))('the %s switch', (name, control) => {
  const getSwitch = () => screen.getByRole('switch', { name: new RegExp(name) });

  test('counts two presses before a render as one', async () => {
    await openControl(control);
    await pressTwiceBeforeRender(control.getElement);
    expect(getSwitch()).not.toBeChecked();
  });

  test('returns to its state on a second press after a render', async () => {
    await openControl(control);
    await pressOnce(control.getElement);
    await pressAgainAfterRender(control.getElement);
    expect(getSwitch()).toBeChecked();
  });
});
