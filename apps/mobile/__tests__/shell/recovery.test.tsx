import { fireEvent, screen } from '@testing-library/react-native';
import { SAVE_FORMAT } from '../../src/store/save/migrations';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';

function renderWithStoredValue(key: string, value: string) {
  const { storage } = createTestSave();
  storage.set(key, value);
  return renderApp({ storage });
}

test('a damaged save offers to start again, which leads to Welcome', async () => {
  renderWithStoredValue('record/profile/current', '{');
  expect(await screen.findByText('Progress file damaged — start again?')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Start again'));
  expect(await screen.findByText('Begin the journey')).toBeOnTheScreen();
});

test('a damaged save is sent to the crash reporter', async () => {
  const { crashReporter } = renderWithStoredValue('header', 'null');
  await screen.findByText('Start again');
  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.anything(), 'save');
});

test('a save from a newer version asks for an update', () => {
  renderWithStoredValue('header', JSON.stringify({ format: SAVE_FORMAT + 1 }));
  expect(screen.getByText('Please update Fudemichi')).toBeOnTheScreen();
});

test('a render error shows a way back to the game', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const { storage } = createTestSave();
  storage.set('journal', JSON.stringify([['header', storage.getString('header')]]));
  const setSpy = jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('no space left');
  });
  renderApp({ storage });
  setSpy.mockRestore();
  consoleSpy.mockRestore();

  fireEvent.press(screen.getByText('Back to the game'));
  expect(await screen.findByText('Map')).toBeOnTheScreen();
});
