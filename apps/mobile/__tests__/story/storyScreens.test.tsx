import { fireEvent, screen, within } from '@testing-library/react-native';
import type { StopPoint } from '../../dev/playStory';
import { FIRST_CITY, getFirstStep, SECOND_CITY } from '../../dev/storyFixtures';
import { getItem } from '../../src/data/items';
import * as storyData from '../../src/data/story';
import { getBoss, getConversation, getDistrict, getLine } from '../../src/data/story';
import type { Difficulty } from '../../src/data/types';
import { getTokenText } from '../../src/game/dialogue/spelling';
import { updateProfile } from '../../src/store/profile';
import { renderApp } from '../support/renderApp';
import { playUntil } from './playUntil';

jest.useFakeTimers();

function layOutView(testID: string) {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });
}

function openMap(until: StopPoint, difficulty: Difficulty = 'easy') {
  const { save, storage, clock } = playUntil(until);
  updateProfile(save, { difficulty });
  renderApp({ storage, clock });
  layOutView('world-map');
}

function openCity(until: StopPoint, difficulty?: Difficulty) {
  openMap(until, difficulty);
  fireEvent.press(screen.getByText(`Enter ${FIRST_CITY.name}`));
}

function openJournalTab(label: string) {
  openMap({ cityId: SECOND_CITY.id });
  fireEvent.press(screen.getByText('Journal'));
  fireEvent.press(screen.getByText(label));
}

test('a locked city says which seal opens it', () => {
  openMap({ cityId: FIRST_CITY.id });
  fireEvent.press(screen.getByTestId(`city-node-${SECOND_CITY.id}`));
  expect(
    screen.getByText(`Earn the seal of ${FIRST_CITY.name} to open this road.`),
  ).toBeOnTheScreen();
});

test('the quest panel opens the list of active quests', () => {
  const { until, step, quest } = getFirstStep('person');
  openCity(until);
  fireEvent.press(screen.getByText(step.instruction));
  expect(screen.getByText(quest.summary)).toBeOnTheScreen();
});

test.each([
  ['hard', 'person', 1],
  ['hard', 'object', 0],
  ['normal', 'person', 0],
] as const)('on %s the next %s has %i guide arrows without a tap', (difficulty, kind, count) => {
  openCity(getFirstStep(kind).until, difficulty);
  expect(screen.queryAllByTestId('marker-guide', { includeHiddenElements: true })).toHaveLength(
    count,
  );
});

test('a tapped object shows the reading and the meaning of its word', () => {
  const { until, step, target } = getFirstStep('object');
  const word = getItem(step.targetId);
  openCity(until);
  fireEvent.press(screen.getByTestId(`object-${target.id}`));
  const tooltip = within(screen.getByTestId('object-tooltip'));
  expect(tooltip.getByText(word.romaji, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(tooltip.getByText(word.meanings.join('; '))).toBeOnTheScreen();
});

test('the list of districts names the quest that leads to each closed one', () => {
  openCity(getFirstStep('person').until);
  fireEvent.press(screen.getByText(getDistrict(FIRST_CITY.districtIds[0]).name));
  expect(screen.getAllByText(/leads here/)).toHaveLength(FIRST_CITY.districtIds.length - 1);
});

test('a sign whose step is due leads to the writing paper', async () => {
  const { until, target } = getFirstStep('sign');
  openCity(until);
  fireEvent.press(screen.getByTestId('quest-guide'));
  fireEvent.press(screen.getByTestId(`sign-${target.id}`));
  const paintButton = await screen.findByText('Repaint the sign', {}, { timeout: 20_000 });
  layOutView('sign-close-up');
  fireEvent.press(paintButton);
  expect(screen.getByTestId('paper-area')).toBeOnTheScreen();
});

test('the seal book names the Master of an earned seal', () => {
  openJournalTab('Seals');
  expect(
    screen.getByText(`${getBoss(FIRST_CITY.bossId).name}, ${FIRST_CITY.name}`),
  ).toBeOnTheScreen();
});

test('a finished quest shows its culture note in the journal', () => {
  const { quest } = getFirstStep('person');
  openJournalTab('Quests');
  fireEvent.press(screen.getByRole('radio', { name: FIRST_CITY.name }));
  fireEvent.press(screen.getByText(quest.title));
  expect(screen.getByText(String(quest.cultureNote?.text))).toBeOnTheScreen();
});

describe('a sentence of the letter', () => {
  const sentence = getLine(getConversation(String(FIRST_CITY.arrivalConversationId)).lineIds[0]);

  function openLetter(cityId: string) {
    jest.spyOn(storyData, 'getLetter').mockReturnValue({ sentences: [sentence] });
    openMap({ cityId });
    fireEvent.press(screen.getByText('Journal'));
  }

  afterEach(() => jest.restoreAllMocks());

  test('has no English before its words are collected', () => {
    openLetter(FIRST_CITY.id);
    expect(within(screen.getByTestId('letter')).queryByText(sentence.en)).toBeNull();
  });

  test('has its English once its words are collected', () => {
    openLetter(SECOND_CITY.id);
    expect(screen.getByText(sentence.en)).toBeOnTheScreen();
  });

  test('answers a tap on a faint word with the city that teaches it', () => {
    openLetter(FIRST_CITY.id);
    fireEvent.press(screen.getByLabelText(getTokenText(sentence.tokens[0])));
    expect(screen.getByText(`You can collect this in ${FIRST_CITY.name}.`)).toBeOnTheScreen();
  });
});
