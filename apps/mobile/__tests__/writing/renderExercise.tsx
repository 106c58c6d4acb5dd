/** Renders an element as the only screen of a stack, with a new player's save and muted audio. */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AudioControllerContext } from '../../src/hooks/useAudio';
import { SaveContext } from '../../src/hooks/useSave';
import { createI18n } from '../../src/i18n';
import { TranslationProvider } from '../../src/i18n/TranslationProvider';
import { createAudioController } from '../../src/store/audio';
import { createTestSave } from '../support/testSave';

const Stack = createNativeStackNavigator();

export function renderExercise(element: ReactElement) {
  const { save } = createTestSave();
  const audio = createAudioController({ reportError: jest.fn(), setUserId: jest.fn() }, () => 0);
  render(
    <GestureHandlerRootView>
      <TranslationProvider i18n={createI18n('en')}>
        <SaveContext value={save}>
          <AudioControllerContext value={audio}>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Exercise">{() => element}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </AudioControllerContext>
        </SaveContext>
      </TranslationProvider>
    </GestureHandlerRootView>,
  );
  return { save };
}
