import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { getWarnings, injectData, setupAllComponents } from 'react-native-css-interop/test';
import { populateSave } from '../../dev/sampleSaves/grandMaster';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { FIRST_CITY, getFirstStep } from '../../dev/storyFixtures';
import { listUtterances } from '../../src/game/dialogue/utterances';
import { listExampleWords } from '../../src/game/writing/sets';
import { MainTabs } from '../../src/navigation/MainTabs';
import { RootStack } from '../../src/navigation/RootStack';
import type { Services } from '../../src/services';
import { signIn } from '../../src/store/account/actions';
import { PALETTES, SIZES } from '../../src/theme/tokens';
import { createBackend, LOGIN, TestDevice } from '../account/TestDevice';
import { FIRST_LINE, GRAMMAR_LINE, LESSON_LINE } from '../dialogue/storyLines';
import { renderApp } from '../support/renderApp';
import { getStackProps, openRoute, settleScreen } from '../support/routes';
import { compileNativeStyles } from './nativeStyles';

const ROUTE_PARAMS = {
  AvatarCreator: { difficulty: 'easy', locale: 'en' },
  BossFight: { cityId: FIRST_CITY.id },
  City: { cityId: FIRST_CITY.id },
  Dialogue: { conversationId: FIRST_LINE.conversationId },
  Ending: { isReplay: true },
  Entry: { itemId: 'kanji:山' },
  ForgotPassword: { email: LOGIN.email },
  Glyph: { glyph: '語' },
  GrammarCard: { itemId: GRAMMAR_LINE.value },
  Journal: { cityId: FIRST_CITY.id },
  Leaderboard: { game: 'kana' },
  Lesson: { lessonId: LESSON_LINE.value.lessonId },
  Minigame: { game: 'kanji' },
  Practice: { glyphs: ['あ', 'い'] },
  ResetPassword: { email: LOGIN.email },
  ReviewSession: { mode: 'review' },
  Sign: { signId: getFirstStep('sign').target.id },
  Transcript: { utterances: listUtterances([FIRST_LINE.line]) },
  WordPractice: { words: listExampleWords('hiragana') },
};

const { Onboarding, Game } = RootStack.config.groups;
const finishedDevice = new TestDevice(createBackend());
const logMessage = jest.fn();
let nativeStyles: Awaited<ReturnType<typeof compileNativeStyles>>;

beforeAll(async () => {
  nativeStyles = await compileNativeStyles();
  setupAllComponents();
  populateSave(finishedDevice.save);
  await signIn(finishedDevice, LOGIN);
  await finishedDevice.runSync();
});

beforeEach(() => {
  injectData(nativeStyles);
  jest.useFakeTimers();
  logMessage.mockClear();
  // NativeWind reports a class that remounts its view with console.log.
  for (const method of ['log', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation(logMessage);
  }
});

afterEach(() => jest.useRealTimers());

async function openApp(services: Partial<Services> = {}) {
  renderApp({ ...services, crashReporter: { reportError: logMessage, setUserId: jest.fn() } });
  await settleScreen();
}

function openFinishedGame() {
  const { services } = finishedDevice;
  return openApp({ ...services, storage: new MemoryStorage(services.storage.values) });
}

function getCurrentRoute() {
  return getStackProps().state.routes.at(-1);
}

function listWarnings() {
  return [...logMessage.mock.calls, ...getWarnings()];
}

test('class names resolve to the theme’s colours and sizes', async () => {
  await openFinishedGame();
  expect(screen.getByRole('button', { name: /^Enter/ })).toHaveStyle({
    backgroundColor: PALETTES.light.accent,
    minHeight: SIZES.control,
  });
});

test.each(Object.keys(Onboarding.screens).filter(name => !(name in Game.screens)))(
  '%s renders without warnings',
  async name => {
    await openApp();
    await openRoute(name, ROUTE_PARAMS[name]);
    expect(listWarnings()).toEqual([]);
    expect(getCurrentRoute().name).toBe(name);
  },
);

test.each(Object.keys(Game.screens))('%s renders without warnings', async name => {
  await openFinishedGame();
  await openRoute(name, ROUTE_PARAMS[name]);
  expect(listWarnings()).toEqual([]);
  expect(getCurrentRoute().name).toBe(name);
});

test.each(Object.keys(MainTabs.config.screens))(
  'the %s tab renders without warnings',
  async name => {
    await openFinishedGame();
    await openRoute('Tabs', { screen: name });
    expect(listWarnings()).toEqual([]);
    expect(getFocusedRouteNameFromRoute(getCurrentRoute())).toBe(name);
  },
);
