import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

export async function leaveAndReturnToApp() {
  await setAppState('background');
  await setAppState('active');
}
