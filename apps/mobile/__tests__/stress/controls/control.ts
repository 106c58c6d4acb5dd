/** Describes a control that changes the save, and the steps that reach it. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { playStory, type StopPoint } from '../../../dev/playStory';
import { MemoryStorage } from '../../../dev/standIns/MemoryStorage';
import { createLazy } from '../../../src/lib/lazy';
import type { SaveStore } from '../../../src/store/save/SaveStore';
import { createBackend, TestDevice } from '../../account/TestDevice';
import { settleScreen } from '../../support/routes';
import { createTestSave } from '../../support/testSave';

export type ElementQuery = () => ReturnType<typeof screen.getByText>;

export interface Control {
  createDevice(): TestDevice | Promise<TestDevice>;
  route?: [name: string, params?: object];
  /** Runs once `route` is open. */
  prepareScreen?(device: TestDevice): unknown;
  getElement: ElementQuery;
  /** For a press that reaches the save only later. */
  finishActivity?(device: TestDevice): unknown;
}

export function createTextQuery(text: string | RegExp): ElementQuery {
  return () => screen.getAllByText(text).at(-1);
}

export function createLabelQuery(label: string | RegExp): ElementQuery {
  return () => screen.getAllByLabelText(label)[0];
}

export function createTestIdQuery(testId: string): ElementQuery {
  return () => screen.getByTestId(testId);
}

/** The test id is on the cell around the button. */
export function getCorrectChoice() {
  return within(screen.getByTestId('correct-choice')).getByRole('button');
}

export async function pressElement(getElement: ElementQuery) {
  await act(async () => fireEvent.press(getElement()));
  await settleScreen();
}

export function pressText(text: string | RegExp) {
  return pressElement(createTextQuery(text));
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

/** Runs `changeSave` on a new player's save once, and gives each device a copy of the result. */
export function createDeviceFactory(changeSave?: (save: SaveStore) => unknown) {
  const getEntries = createLazy(() => {
    const { save, storage } = createTestSave();
    changeSave?.(save);
    return storage.values;
  });
  return () => new TestDevice(createBackend(), new MemoryStorage(getEntries()));
}

export function createStoryDeviceFactory(
  until: StopPoint,
  changeSave?: (save: SaveStore) => unknown,
) {
  return createDeviceFactory(save => {
    playStory(save, { until });
    changeSave?.(save);
  });
}
