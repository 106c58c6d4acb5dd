import { act, fireEvent, screen } from '@testing-library/react-native';
import { completeConversation, completeEnding, playStory } from '../../dev/playStory';
import { getEnding, getLetter } from '../../src/data/story';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { renderApp } from '../support/renderApp';
import { createTestSave } from '../support/testSave';

const { ceremonyConversationId, replies } = getEnding();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function openEnding(changeSave?: (save: SaveStore) => void) {
  const { save, storage, clock } = createTestSave();
  playStory(save);
  changeSave?.(save);
  renderApp({ storage, clock });
  await act(async () => fireEvent.press(screen.getByTestId('finale-banner')));
}

test('the letter hides its English at first', async () => {
  await openEnding();
  expect(screen.getByTestId('letter')).toBeOnTheScreen();
  expect(screen.queryByText(getLetter().sentences[0].en)).toBeNull();
});

test('a picked reply opens the writing paper', async () => {
  await openEnding(save => completeConversation(save, ceremonyConversationId));
  await act(async () => fireEvent.press(screen.getByText(replies[0].sentence.en)));
  expect(screen.getByTestId('paper-area')).toBeOnTheScreen();
});

test('the title leads to the road, which starts with two streets mounted', async () => {
  await openEnding(completeEnding);
  fireEvent.press(screen.getByText('Walk the road home'));
  fireEvent(screen.getByTestId('road'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });
  expect(screen.getAllByTestId('sign-ink', { includeHiddenElements: true })).toHaveLength(2);
});
