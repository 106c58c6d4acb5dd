import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openStrictSave } from '../../dev/openStrictSave';
import { findProfile } from '../../src/store/profile';
import { renderApp } from '../support/renderApp';

function openAvatarCreator() {
  const { storage, clock } = renderApp();
  fireEvent.press(screen.getByText('Begin the journey'));
  return () => findProfile(openStrictSave(storage, clock));
}

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByText('Save and set off'));
}

test.each([
  [['es-MX'], 'Empezar el viaje'],
  [['de-DE', 'fr-CA'], 'Commencer le voyage'],
  [['ja-JP'], 'Begin the journey'],
])('a device set to %j is welcomed with "%s"', (deviceLanguages, expectedLabel) => {
  renderApp({ deviceLanguages });
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('the profile stores the trimmed name and the picked parts', async () => {
  const readProfile = openAvatarCreator();
  fireEvent.press(screen.getByLabelText('Hairstyle 4'));
  submitName('　José ');
  await waitFor(() =>
    expect(readProfile()).toMatchObject({ displayName: 'José', avatar: { hair: 3 } }),
  );
});

test.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(17), 'Use 16 characters or fewer.'],
  ['Shit', 'Please choose a friendlier name.'],
])('the name "%s" is refused with its cause', async (name, expectedMessage) => {
  const readProfile = openAvatarCreator();
  submitName(name);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(readProfile()).toBeUndefined();
});
