/** Renders content in a stack with the dialogue routes, a stand-in Lesson and a recording player. */
import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';
import { createSeededRandom } from '../../scripts/seededRandom';
import { AudioProvider } from '../../src/components/AudioProvider';
import { Button } from '../../src/components/Button';
import type { Utterance } from '../../src/game/dialogue/utterances';
import { SaveContext, useSave } from '../../src/hooks/useSave';
import { ServicesContext } from '../../src/hooks/useServices';
import { createI18n } from '../../src/i18n';
import { TranslationProvider } from '../../src/i18n/TranslationProvider';
import { DIALOGUE_SCREENS } from '../../src/navigation/routes/dialogue';
import type { Services } from '../../src/services';
import type { ClipPlayerProps } from '../../src/services/clips';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { finishLesson } from '../../src/store/story';

type Routes = {
  Start: undefined;
  Dialogue: { conversationId: string };
  Transcript: { utterances: Utterance[] };
  GrammarCard: { itemId: string };
  Lesson: { lessonId: string };
};

const Stack = createNativeStackNavigator<Routes>();

function LessonStandIn({ route, navigation }: NativeStackScreenProps<Routes, 'Lesson'>) {
  const save = useSave();
  return (
    <>
      <Button label="Finish lesson" onPress={() => finishLesson(save, route.params.lessonId)} />
      <Button label="Close lesson" onPress={() => navigation.goBack()} />
    </>
  );
}

export function renderInStack(save: SaveStore, content: ReactNode = null) {
  const navigationRef = createNavigationContainerRef<Routes>();
  const playedPaths: string[] = [];

  function RecordingClipPlayer({ path, onEnd }: ClipPlayerProps) {
    useEffect(() => {
      playedPaths.push(path);
      onEnd();
    }, [path, onEnd]);
    return null;
  }

  const usedServices: Partial<Services> = {
    random: createSeededRandom(1),
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    ClipPlayer: RecordingClipPlayer,
  };
  render(
    <ServicesContext value={usedServices as Services}>
      <TranslationProvider i18n={createI18n('en')}>
        <SaveContext value={save}>
          <AudioProvider>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Start">{() => content}</Stack.Screen>
                <Stack.Screen name="Dialogue" component={DIALOGUE_SCREENS.Dialogue.screen} />
                <Stack.Screen name="Transcript" component={DIALOGUE_SCREENS.Transcript.screen} />
                <Stack.Screen name="GrammarCard" component={DIALOGUE_SCREENS.GrammarCard.screen} />
                <Stack.Screen name="Lesson" component={LessonStandIn} />
              </Stack.Navigator>
            </NavigationContainer>
          </AudioProvider>
        </SaveContext>
      </TranslationProvider>
    </ServicesContext>,
  );

  return {
    playedPaths,
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    openRoute: <Name extends keyof Routes>(name: Name, params: Routes[Name]) =>
      act(() => navigationRef.dispatch(StackActions.push(name, params))),
  };
}
