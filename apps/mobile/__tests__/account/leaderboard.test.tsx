import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createQueryClient } from '../../src/api/queryClient';
import { AccountContext } from '../../src/hooks/useAccount';
import { SaveContext } from '../../src/hooks/useSave';
import { ServicesContext } from '../../src/hooks/useServices';
import { createI18n } from '../../src/i18n';
import { TranslationProvider } from '../../src/i18n/TranslationProvider';
import { LeaderboardScreen } from '../../src/screens/leaderboard/LeaderboardScreen';
import { signOut } from '../../src/store/account/actions';
import { recordScore } from '../../src/store/scores';
import { createSyncedDevice, type TestDevice } from './TestDevice';

const Stack = createNativeStackNavigator();

configure({ asyncUtilTimeout: 20_000 });

function renderLeaderboard(device: TestDevice) {
  render(
    <ServicesContext value={device.services}>
      <TranslationProvider i18n={createI18n('en')}>
        <QueryClientProvider client={createQueryClient()}>
          <SaveContext value={device.save}>
            <AccountContext value={device}>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen
                    name="Leaderboard"
                    component={LeaderboardScreen}
                    initialParams={{ game: 'kana' }}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </AccountContext>
          </SaveContext>
        </QueryClientProvider>
      </TranslationProvider>
    </ServicesContext>,
  );
}

test('an empty board says so', async () => {
  renderLeaderboard((await createSyncedDevice()).device);
  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
});

test('offline, the board asks for a connection and can be retried', async () => {
  const { backend, device } = await createSyncedDevice();
  backend.failure = 'timeout';
  renderLeaderboard(device);
  await screen.findByText('Leaderboard needs a connection');
  backend.failure = null;
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
});

test('a player who posts a score below the top 100 sees their own rank', async () => {
  const { backend, device } = await createSyncedDevice();
  for (let index = 0; index < 120; index++) {
    const account = backend.addAccount({ email: `${index}@example.com`, displayName: 'Rival' });
    backend.scores.push({ id: String(index), game: 'kana', score: 500, account });
  }
  recordScore(device.save, 'kana', 12);
  renderLeaderboard(device);
  fireEvent.press(await screen.findByText('Post Score'));
  expect(await screen.findByText('Your best rank: 121')).toBeOnTheScreen();
});

test('posting while signed out prompts for sign-in', async () => {
  const { device } = await createSyncedDevice();
  await signOut(device);
  recordScore(device.save, 'kana', 12);
  renderLeaderboard(device);
  fireEvent.press(await screen.findByText('Post Score'));
  expect(screen.getByText('Sign in to post your score')).toBeOnTheScreen();
});

test('an expired token still shows the board, signed out', async () => {
  const { backend, device } = await createSyncedDevice();
  await backend.logOut(device.sessions.getSession().token);
  renderLeaderboard(device);
  expect(await screen.findByText('Sign in to see your rank')).toBeOnTheScreen();
});
