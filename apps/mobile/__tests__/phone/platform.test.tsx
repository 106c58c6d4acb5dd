import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PersonFigure } from '../../src/components/people';
import { Typography } from '../../src/components/Typography';
import { TEXT_STYLES } from '../../src/theme/tokens';
import { createSyncedDevice, listCloudItemIds } from '../account/TestDevice';
import { setAppState } from '../support/appState';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.useRealTimers());

test('small text with Japanese in it has a line tall enough for the Japanese', () => {
  render(<Typography variant="note">Say はい</Typography>);
  expect(screen.getByLabelText('Say はい')).toHaveStyle({ lineHeight: 24 });
});

test('small text without Japanese keeps its line height', () => {
  render(<Typography variant="note">Say yes</Typography>);
  expect(screen.getByText('Say yes')).toHaveStyle({ lineHeight: TEXT_STYLES.note.lineHeight });
});

test('the avatar preview shrinks when the keyboard opens', async () => {
  const getPreviewHeight = () => screen.UNSAFE_getByType(PersonFigure.type).props.height;
  renderApp();
  fireEvent.press(screen.getByText('Begin the journey'));
  const initialHeight = getPreviewHeight();
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }),
  );
  expect(getPreviewHeight()).toBeLessThan(initialHeight);
});

test('a slow upload finishes in the background while timers are paused', async () => {
  const { backend, device } = await createSyncedDevice();
  device.collectItem('kana:い');
  backend.failure = 'timeout';
  jest.useFakeTimers();
  renderApp(device.services);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  backend.failure = null;

  // Each reading of the clock is a second later, so every slice is over its time limit.
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  await setAppState('background');
  expect(await listCloudItemIds(backend)).toEqual(['kana:あ', 'kana:い']);
});
