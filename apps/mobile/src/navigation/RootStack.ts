/** Every route: onboarding until the save has a profile, and the game from then on. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSaveSelector } from '../hooks/useSave';
import { AvatarCreatorScreen } from '../screens/onboarding/AvatarCreatorScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { activateGuard } from '../store/doubleTapGuard';
import { hasProfile } from '../store/profile';
import { createLazyRoute } from './lazyRoute';
import { MainTabs } from './MainTabs';
import { ACCOUNT_SCREENS } from './routes/account';
import { BOSS_SCREENS } from './routes/boss';
import { DIALOGUE_SCREENS } from './routes/dialogue';
import { DICTIONARY_SCREENS } from './routes/dictionary';
import { ENDING_SCREENS } from './routes/ending';
import { GAMES_SCREENS } from './routes/games';
import { JOURNAL_SCREENS } from './routes/journal';
import { LESSON_SCREENS } from './routes/lesson';
import { PROFILE_SCREENS } from './routes/profile';
import { REVIEW_SCREENS } from './routes/review';
import { STORY_SCREENS } from './routes/story';
import { WRITING_SCREENS } from './routes/writing';
import { WRITING_HUB_SCREENS } from './routes/writingHub';
import { renderScreenLayout } from './screenLayout';

function useHasProfile(): boolean {
  return useSaveSelector(hasProfile);
}

function useNeedsProfile(): boolean {
  return !useHasProfile();
}

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screenListeners: { focus: activateGuard },
  screenLayout: renderScreenLayout,
  groups: {
    Onboarding: {
      if: useNeedsProfile,
      screens: {
        Welcome: createLazyRoute(() => WelcomeScreen),
        AvatarCreator: createLazyRoute(() => AvatarCreatorScreen),
        ...ACCOUNT_SCREENS,
      },
    },
    Game: {
      if: useHasProfile,
      screens: {
        Tabs: MainTabs,
        ...ACCOUNT_SCREENS,
        ...BOSS_SCREENS,
        ...DIALOGUE_SCREENS,
        ...DICTIONARY_SCREENS,
        ...ENDING_SCREENS,
        ...GAMES_SCREENS,
        ...JOURNAL_SCREENS,
        ...LESSON_SCREENS,
        ...PROFILE_SCREENS,
        ...REVIEW_SCREENS,
        ...STORY_SCREENS,
        ...WRITING_SCREENS,
        ...WRITING_HUB_SCREENS,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
