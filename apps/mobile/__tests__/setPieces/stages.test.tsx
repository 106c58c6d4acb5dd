import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Button } from '../../src/components/Button';
import { getConversation } from '../../src/data/story';
import type { StageName } from '../../src/game/setPieces/rounds';
import { insertWordJoiners } from '../../src/lib/japaneseRuns';
import { useConversationFlow } from '../../src/screens/dialogue/hooks/useConversationFlow';
import { SetPiece } from '../../src/screens/dialogue/setPieces/SetPiece';
import { saveConversationPosition } from '../../src/store/story';
import { renderInStack } from '../dialogue/renderInStack';
import { createTestSave } from '../support/testSave';
import { listAnswerTaps, listStoryRounds, STAGE_NAMES } from './storyRounds';

type StoryRound = ReturnType<typeof listStoryRounds>[number];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the real conversation flow, without the street behind it. */
function RoundHarness({ conversationId, round, hint }: StoryRound) {
  const flow = useConversationFlow(getConversation(conversationId));
  return flow.state.step.kind === 'question' ? (
    <SetPiece flow={flow} round={round} hint={hint} />
  ) : (
    <Button label="Answer" onPress={flow.advanceStep} />
  );
}

function openStage<Name extends StageName>(stage: Name) {
  const [storyRound] = listStoryRounds(stage);
  const { save } = createTestSave();
  saveConversationPosition(save, storyRound.conversationId, storyRound.lineIndex);
  const { playedPaths } = renderInStack(save, <RoundHarness {...storyRound} />);
  fireEvent.press(screen.getByText('Answer'));
  return { ...storyRound, playedPaths };
}

/** Presses each element, then lets any speech end and the outcome play. */
async function pressAll(testIds: string[]) {
  testIds.forEach(testId =>
    fireEvent.press(screen.getByTestId(testId, { includeHiddenElements: true })),
  );
  await act(async () => {});
  act(() => jest.runOnlyPendingTimers());
}

describe.each(STAGE_NAMES)('%s', stage => {
  test('a wrong answer gives the hint', async () => {
    const { round, hint } = openStage(stage);
    await pressAll(listAnswerTaps(round, 'wrong'));
    expect(screen.getByText(insertWordJoiners(hint))).toBeOnTheScreen();
  });

  test('a correct answer offers the next line', async () => {
    await pressAll(listAnswerTaps(openStage(stage).round, 'correct'));
    expect(screen.getByTestId('advance-dialogue')).toBeOnTheScreen();
  });
});

test('the line can be replayed on the stage', () => {
  const { line, playedPaths } = openStage('room');
  fireEvent.press(within(screen.getByTestId('speech')).getByLabelText('Play sound'));
  expect(playedPaths).toEqual([line.audio]);
});

test('a second tap does not replace an attempt', async () => {
  const { round } = openStage('room');
  await pressAll([...listAnswerTaps(round, 'wrong'), ...listAnswerTaps(round, 'correct')]);
  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

test('the market does not show the price in digits', () => {
  const { round } = openStage('coins');
  expect(screen.queryByText(String(round.priceYen), { exact: false })).toBeNull();
});

describe('a wrong order', () => {
  async function orderWrongDish() {
    const { round, playedPaths } = openStage('menu');
    const [dish] = round.dishes.filter(({ itemId }) => itemId !== round.expectedItemId);
    await pressAll([`dish-${dish.itemId}`]);
    return { dish, playedPaths };
  }

  test('is voiced', async () => {
    const { dish, playedPaths } = await orderWrongDish();
    expect(playedPaths).toContain(dish.order.audio);
  });

  test('brings the dish that was named', async () => {
    const { dish } = await orderWrongDish();
    expect(screen.getByTestId(`sprite-${dish.itemId}`)).toBeOnTheScreen();
  });
});

test('a wrong route does not reveal the destination', async () => {
  const { round } = openStage('streets');
  await pressAll(listAnswerTaps(round, 'wrong'));
  expect(screen.queryByTestId(`sprite-${round.itemId}`)).toBeNull();
});

test('the markers on the map walk the route', async () => {
  const { round } = openStage('streets');
  await pressAll(round.expectedMoves.map(move => `marker-${move}`));
  expect(screen.getByTestId(`sprite-${round.itemId}`)).toBeOnTheScreen();
});

test('the doctor bandages the part that was named', async () => {
  const { complaints, expectedPart } = openStage('clinic').round;
  const wrongIndex = complaints.findIndex(({ part }) => part !== expectedPart);
  await pressAll([`sentence-card-${wrongIndex}`]);
  expect(screen.getByTestId(`bandage-${complaints[wrongIndex].part}`)).toBeOnTheScreen();
});
