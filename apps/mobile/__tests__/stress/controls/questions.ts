/** The controls of Review, Boss Fight and the minigames. */
import { screen, within } from '@testing-library/react-native';
import { completeConversation } from '../../../dev/playStory';
import { FIRST_CITY } from '../../../dev/storyFixtures';
import { getBoss } from '../../../src/data/story';
import { LIFE_COUNT } from '../../../src/game/boss/fight';
import { ROUND_DURATION_SEC } from '../../../src/game/minigames/scoring';
import { MatchTile } from '../../../src/screens/games/components/MatchTile';
import { recordBossWin } from '../../../src/store/story';
import type { TestDevice } from '../../account/TestDevice';
import { addDueCard, collectEverything, type DueCard } from '../../review/dueCards';
import { advanceTimers } from '../../support/routes';
import { writeGlyph } from '../../writing/drawOnCanvas';
import { createSyncedDeviceFactory } from './account';
import {
  createDeviceFactory,
  createLabelQuery,
  createStoryDeviceFactory,
  createTestIdQuery,
  createTextQuery,
  fillFields,
  getCorrectChoice,
  pressElement,
  pressText,
  type Control,
  type ElementQuery,
} from './control';

const CHOICE_CARD: DueCard = { type: 'word-picture', itemId: 'word:電車', box: 2 };
const TYPING_CARD: DueCard = { type: 'word-typing', itemId: 'word:猫', box: 3 };
const TILES_CARD: DueCard = { type: 'grammar-tiles', itemId: 'grammar:no', box: 3 };
const WRITING_CARD: DueCard = { type: 'kanji-writing', itemId: 'kanji:十', box: 4 };
const RESULTS_LOCK_MS = 1200;
const GATE_STOP_POINT = { gateCityId: FIRST_CITY.id };

const DUEL_SETUP: Omit<Control, 'getElement'> = {
  createDevice: createStoryDeviceFactory(GATE_STOP_POINT, save =>
    completeConversation(save, getBoss(FIRST_CITY.bossId).challengeConversationId),
  ),
  route: ['BossFight', { cityId: FIRST_CITY.id }],
};

const KANA_RUSH_SETUP: Omit<Control, 'getElement'> = {
  createDevice: createDeviceFactory(),
  route: ['Minigame', { game: 'kana' }],
};

function createCardControl(
  card: DueCard,
  getElement: ElementQuery,
  prepareScreen?: Control['prepareScreen'],
): Control {
  return {
    createDevice: createDeviceFactory(save => {
      collectEverything(save);
      addDueCard(save, card);
    }),
    route: ['ReviewSession', { mode: 'review' }],
    prepareScreen,
    getElement,
  };
}

/** A round's duration also exceeds the time limit of a duel's question. */
async function expireTimer({ services }: TestDevice) {
  services.clock.advanceTime(ROUND_DURATION_SEC * 1000);
  await advanceTimers();
}

async function loseDuel(device: TestDevice) {
  await pressText('Begin the duel');
  for (let lifeIndex = 0; lifeIndex < LIFE_COUNT; lifeIndex++) {
    await expireTimer(device);
    await pressText('Continue');
  }
}

async function playEmptyRound(device: TestDevice) {
  await pressText('Start');
  await expireTimer(device);
  await advanceTimers(RESULTS_LOCK_MS);
}

function createPromptControl(text: string): Control {
  return {
    ...KANA_RUSH_SETUP,
    prepareScreen: async device => {
      await playEmptyRound(device);
      await pressText('Post Score');
    },
    getElement: createTextQuery(text),
  };
}

/** The first kanji's tile, and that of its meaning. */
function listPairTiles() {
  const tiles = screen.UNSAFE_getAllByType(MatchTile);
  return tiles
    .filter(({ props }) => props.tile.item === tiles[0].props.tile.item)
    .map(tile => within(tile).getByRole('button'));
}

export const QUESTION_CONTROLS: Record<string, Control> = {
  'Review: a choice': createCardControl(CHOICE_CARD, getCorrectChoice),
  'Review: I don’t know': createCardControl(CHOICE_CARD, createTextQuery('I don’t know')),
  'Review: Check for typed text': createCardControl(TYPING_CARD, createTextQuery('Check'), () =>
    fillFields({ 'Your answer': 'neko' }),
  ),
  'Review: Undo typo': createCardControl(TYPING_CARD, createTextQuery('Undo typo'), async () => {
    await fillFields({ 'Your answer': 'neki' });
    await pressText('Check');
  }),
  'Review: Check for tiles': createCardControl(TILES_CARD, createTextQuery('Check'), () =>
    pressElement(createTestIdQuery('tile-0')),
  ),
  'Review: Check for writing': createCardControl(
    WRITING_CARD,
    createTextQuery('Check'),
    async () => {
      await writeGlyph('一');
      await pressText('Check');
      await writeGlyph('一');
    },
  ),
  'Review: I wrote it right': createCardControl(
    WRITING_CARD,
    createTextQuery('I wrote it right'),
    async () => {
      await writeGlyph('一');
      await pressText('Check');
      await writeGlyph('一');
      await pressText('Check');
    },
  ),
  'Boss Fight: Begin the duel': { ...DUEL_SETUP, getElement: createTextQuery('Begin the duel') },
  'Boss Fight: a choice': {
    ...DUEL_SETUP,
    prepareScreen: () => pressText('Begin the duel'),
    getElement: getCorrectChoice,
  },
  'Boss Fight: Try again': {
    ...DUEL_SETUP,
    prepareScreen: loseDuel,
    getElement: createTextQuery('Try again'),
  },
  'Boss Fight: Practise writing': {
    ...DUEL_SETUP,
    prepareScreen: loseDuel,
    getElement: createLabelQuery(/^Practise writing/),
  },
  'Boss Fight: Hear the story': {
    ...DUEL_SETUP,
    createDevice: createStoryDeviceFactory(GATE_STOP_POINT, save =>
      recordBossWin(save, FIRST_CITY.id),
    ),
    getElement: createTextQuery('Hear the story'),
  },
  'Kana Rush: a choice': {
    ...KANA_RUSH_SETUP,
    prepareScreen: () => pressText('Start'),
    getElement: getCorrectChoice,
    finishActivity: expireTimer,
  },
  'Kanji Match: the second tile of a pair': {
    createDevice: createDeviceFactory(),
    route: ['Minigame', { game: 'kanji' }],
    prepareScreen: async () => {
      await pressText('Start');
      await pressElement(() => listPairTiles()[0]);
    },
    getElement: () => listPairTiles()[1],
    finishActivity: expireTimer,
  },
  'results: Post Score': {
    ...KANA_RUSH_SETUP,
    createDevice: createSyncedDeviceFactory(),
    prepareScreen: playEmptyRound,
    getElement: createTextQuery('Post Score'),
  },
  'sign-in prompt: Sign in': createPromptControl('Sign in'),
  'sign-in prompt: Create an account': createPromptControl('Create an account'),
};
