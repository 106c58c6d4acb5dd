import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';

jest.useFakeTimers();

const TIMER_TICK_MS = 100;

/** Starts a round and gives no answer for `durationMs`. */
async function runIdleRound(gameName: string, durationMs: number) {
  const { storage, clock } = createTestSave();
  renderApp({ storage, clock });
  fireEvent.press(await screen.findByText('Minigames'));
  fireEvent.press(await screen.findByLabelText(`Play ${gameName}`));
  fireEvent.press(await screen.findByText('Start'));
  clock.advanceTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(TIMER_TICK_MS));
}

test('a round is still running just before 60 seconds', async () => {
  await runIdleRound('Kana Rush', 59_999);
  expect(screen.getByLabelText('1 second left')).toBeOnTheScreen();
});

test.each(['Kana Rush', 'Kanji Match'])('%s ends at 60 seconds', async gameName => {
  await runIdleRound(gameName, 60_000);
  expect(screen.getByText('Time’s up!')).toBeOnTheScreen();
});
