import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { completeConversation, playStory, type StopPoint } from '../../dev/playStory';
import { getItem } from '../../src/data/items';
import { getBoss, getCity, getDistrict } from '../../src/data/story';
import { getGateTarget } from '../../src/game/story/nextStep';
import { MAX_WALK_DURATION_MS } from '../../src/game/story/walk';
import { getReferencePoints } from '../../src/game/strokes';
import type { ClipPlayerProps } from '../../src/services/clips';
import { updateProfile } from '../../src/store/profile';
import { enterDistrict } from '../../src/store/story';
import { setAppState } from '../support/appState';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';
import { drawStroke } from '../writing/drawOnCanvas';

const CITY = getCity('tokyo');
const BOSS = getBoss(CITY.bossId);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => {
  AppState.currentState = 'active';
  jest.useRealTimers();
});

async function openDuel(
  profile: Parameters<typeof updateProfile>[1],
  until: StopPoint = { gateCityId: CITY.id },
) {
  const { save, storage, clock } = createTestSave();
  playStory(save, { until });
  completeConversation(save, BOSS.challengeConversationId);
  enterDistrict(save, getDistrict(getGateTarget(CITY).districtId));
  updateProfile(save, profile);
  const ClipPlayer = jest.fn((_props: ClipPlayerProps) => null);
  renderApp({ storage, clock, ClipPlayer });
  fireEvent.press(screen.getByLabelText('Previous city'));
  fireEvent.press(screen.getByText(`Enter ${CITY.name}`));
  fireEvent.press(screen.getByTestId(`gate-${BOSS.id}`));
  await act(async () => jest.advanceTimersByTime(MAX_WALK_DURATION_MS));
  await act(async () => fireEvent.press(screen.getByTestId('start-duel')));
  return {
    getLatestClip: () =>
      ClipPlayer.mock.calls
        .map(([props]) => props)
        .filter(({ path }) => !path.includes('sounds'))
        .slice(-1)[0],
    advanceSeconds: (seconds: number) => {
      clock.advanceTime(seconds * 1000);
      act(() => jest.advanceTimersByTime(100));
    },
  };
}

function readQuestion() {
  const [, type, itemId, strokeIndex] = screen.getByTestId(/^question\|/).props.testID.split('|');
  return { type, itemId, strokeIndex: Number(strokeIndex) };
}

async function answerCorrectly() {
  const { type, itemId, strokeIndex } = readQuestion();
  if (type === 'missing-stroke') {
    await drawStroke(getReferencePoints(getItem(itemId).jp)[strokeIndex]);
  } else {
    fireEvent.press(within(screen.getByTestId('correct-choice')).getByRole('button'));
  }
  await act(async () => fireEvent.press(screen.getByText('Continue')));
}

async function advanceToQuestion({ isListening }: { isListening: boolean }) {
  while (readQuestion().type.endsWith('listening') !== isListening) {
    await answerCorrectly();
  }
}

test.each([
  ['easy', 20],
  ['normal', 12],
  ['hard', 8],
] as const)('a question on %s costs a life after %i seconds', async (difficulty, seconds) => {
  const { advanceSeconds } = await openDuel({ difficulty });
  await advanceToQuestion({ isListening: false });
  advanceSeconds(seconds - 1);
  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
  advanceSeconds(1);
  expect(screen.getByText('Time is up')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 lives left')).toBeOnTheScreen();
});

test('each question has the full time', async () => {
  const { advanceSeconds } = await openDuel({ difficulty: 'normal' });
  await advanceToQuestion({ isListening: false });
  advanceSeconds(9);
  await answerCorrectly();
  advanceSeconds(0);
  expect(screen.getByLabelText('12 seconds left')).toBeOnTheScreen();
});

test('the timer stops while the app is in the background', async () => {
  const { advanceSeconds } = await openDuel({ difficulty: 'normal' });
  await advanceToQuestion({ isListening: false });
  advanceSeconds(2);
  await setAppState('background');
  advanceSeconds(600);
  await setAppState('active');
  advanceSeconds(1);
  expect(screen.getByLabelText('9 seconds left')).toBeOnTheScreen();
});

test('the timer of a listening question starts when its clip ends', async () => {
  const { advanceSeconds, getLatestClip } = await openDuel({ difficulty: 'normal' });
  await advanceToQuestion({ isListening: true });
  advanceSeconds(30);
  await act(async () => getLatestClip().onEnd());
  advanceSeconds(1);
  expect(screen.getByLabelText('11 seconds left')).toBeOnTheScreen();
});

test('a failed clip turns its question into a reading one at no cost', async () => {
  const { advanceSeconds, getLatestClip } = await openDuel({ difficulty: 'normal' });
  await advanceToQuestion({ isListening: true });
  const { itemId } = readQuestion();
  advanceSeconds(5);
  await act(async () => getLatestClip().onError(new Error('decoder failed')));
  advanceSeconds(1);
  expect(readQuestion()).toMatchObject({ itemId, type: expect.stringMatching(/sound|reading/) });
  expect(screen.getByLabelText('11 seconds left')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
});

test('a muted rematch is won without a listening question', async () => {
  await openDuel({ voiceVolume: 0 }, { cityId: 'odawara' });
  for (let index = 0; index < 7; index++) {
    expect(readQuestion().type).not.toContain('listening');
    await answerCorrectly();
  }
  expect(screen.getByText('Back to the map')).toBeOnTheScreen();
});

test('three timeouts lose, and list the three answers', async () => {
  const { advanceSeconds } = await openDuel({ voiceVolume: 0 });
  for (let index = 0; index < 3; index++) {
    advanceSeconds(20);
    await act(async () => fireEvent.press(screen.getByText('Continue')));
  }
  expect(screen.getAllByTestId('solution')).toHaveLength(3);
});
