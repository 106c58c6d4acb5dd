/** The controls of the map, a city, a conversation and the ending. */
import { screen } from '@testing-library/react-native';
import { playStory } from '../../../dev/playStory';
import { FIRST_CITY, getFirstStep } from '../../../dev/storyFixtures';
import { getBoss, getConversation, getDistrict, listCities } from '../../../src/data/story';
import { getTokenText } from '../../../src/game/dialogue/spelling';
import { getGateTarget } from '../../../src/game/story/nextStep';
import { MAX_WALK_DURATION_MS } from '../../../src/game/story/walk';
import { updateProfile } from '../../../src/store/profile';
import type { SaveStore } from '../../../src/store/save/SaveStore';
import { enterDistrict, recordBossWin, saveConversationPosition } from '../../../src/store/story';
import {
  FIRST_LINE,
  KEEPSAKE_LINE,
  LAST_LINE,
  WRITE_LINE,
  type StoryLine,
} from '../../dialogue/storyLines';
import { advanceTimers, openRoute } from '../../support/routes';
import { writeGlyph } from '../../writing/drawOnCanvas';
import {
  createDeviceFactory,
  createLabelQuery,
  createStoryDeviceFactory,
  createTestIdQuery,
  createTextQuery,
  pressElement,
  pressText,
  type Control,
  type ElementQuery,
} from './control';

const LAST_CITY = listCities().at(-1);
const CITY_ROUTE: Control['route'] = ['City', { cityId: FIRST_CITY.id }];

/** Opening the letter then collects its words. */
function deleteItems(save: SaveStore) {
  [...save.getKeys('items')].forEach(itemId => save.deleteRecord('items', itemId));
}

const createFinishedDevice = createDeviceFactory(save => {
  playStory(save);
  deleteItems(save);
});

function createTargetControl(kind: 'person' | 'object'): Control {
  const { until, target } = getFirstStep(kind);
  return {
    createDevice: createStoryDeviceFactory(until),
    route: CITY_ROUTE,
    getElement: createTestIdQuery(`${kind}-${target.id}`),
  };
}

/** The player is in the first district, and the next step is in another. */
function createTravelControl(getElement: ElementQuery, getSheetButton?: ElementQuery): Control {
  return {
    createDevice: createStoryDeviceFactory(getFirstStep('sign').until, save =>
      enterDistrict(save, getDistrict(FIRST_CITY.districtIds[0])),
    ),
    route: CITY_ROUTE,
    prepareScreen: getSheetButton && (() => pressElement(getSheetButton)),
    getElement,
  };
}

function createDialogueControl(
  { conversationId, lineIndex }: StoryLine,
  getElement: ElementQuery,
  prepareScreen?: Control['prepareScreen'],
): Control {
  return {
    createDevice: createStoryDeviceFactory({ conversationId }, save => {
      updateProfile(save, { difficulty: 'normal' });
      saveConversationPosition(save, conversationId, lineIndex);
    }),
    route: ['Dialogue', { conversationId }],
    prepareScreen,
    getElement,
  };
}

function createSummaryControl(getElement: ElementQuery): Control {
  return createDialogueControl(LAST_LINE, getElement, () => pressText('Next'));
}

/** The first Collect button, or the mark that replaces it. */
function getCollectButton() {
  return screen.getAllByText(/^Collect(ed)?$/)[0];
}

export const STORY_CONTROLS: Record<string, Control> = {
  'map: Enter': {
    createDevice: createDeviceFactory(),
    getElement: createTextQuery(`Enter ${FIRST_CITY.name}`),
  },
  'map: the finale banner': {
    createDevice: createFinishedDevice,
    getElement: createTestIdQuery('finale-banner'),
  },
  'city: a person': createTargetControl('person'),
  'city: an object': createTargetControl('object'),
  'city: the gate': {
    createDevice: createStoryDeviceFactory({ gateCityId: FIRST_CITY.id }, save =>
      enterDistrict(save, getDistrict(getGateTarget(FIRST_CITY).districtId)),
    ),
    route: CITY_ROUTE,
    getElement: createTestIdQuery(`gate-${FIRST_CITY.bossId}`),
  },
  'city: a signpost': createTravelControl(createLabelQuery(/^Walk to/)),
  'city: Go there': createTravelControl(createTestIdQuery('quest-guide')),
  'city: Show me the way': createTravelControl(
    createTextQuery('Show me the way'),
    createTestIdQuery('quest-panel'),
  ),
  'closed gate: Show me the way': {
    // This step leads away from the gate's district.
    createDevice: createStoryDeviceFactory({ conversationId: 'kyoto.roll-call' }, save =>
      enterDistrict(save, getDistrict('kyoto.castle')),
    ),
    route: ['City', { cityId: 'kyoto' }],
    prepareScreen: async () => {
      await pressElement(createTestIdQuery('gate-kyoto.boss'));
      await advanceTimers(MAX_WALK_DURATION_MS);
    },
    getElement: createTextQuery('Show me the way'),
  },
  'city: a district': createTravelControl(
    createTextQuery('Your quest continues here'),
    createLabelQuery(/Change district$/),
  ),
  'dialogue: Next': createDialogueControl(FIRST_LINE, createTextQuery('Next')),
  'dialogue: Take it': createDialogueControl(KEEPSAKE_LINE, createTextQuery('Take it'), () =>
    pressText('Next'),
  ),
  'dialogue: Check for writing': {
    ...createDialogueControl(WRITE_LINE, createTextQuery('Check')),
    prepareScreen: async () => {
      await pressElement(createTestIdQuery('advance-dialogue'));
      await writeGlyph('一');
    },
  },
  'word tooltip: Collect': createDialogueControl(FIRST_LINE, getCollectButton, () =>
    pressElement(() => screen.getByRole('button', { name: getTokenText(FIRST_LINE.value) })),
  ),
  'dialogue summary: Collect': createSummaryControl(getCollectButton),
  'dialogue summary: Collect all': createSummaryControl(createTextQuery('Collect all')),
  'dialogue summary: Done': createSummaryControl(createTextQuery('Done')),
  'dialogue summary: Leave': {
    ...createSummaryControl(createLabelQuery('Leave the conversation')),
    // A screen underneath, which a second press must not close.
    route: ['Journal', { cityId: FIRST_CITY.id }],
    prepareScreen: async () => {
      await openRoute('Dialogue', { conversationId: LAST_LINE.conversationId });
      await pressText('Next');
    },
  },
  'Journal: Read it to the Masters': {
    createDevice: createFinishedDevice,
    route: ['Journal', { cityId: FIRST_CITY.id }],
    getElement: createTextQuery('Read it to the Masters'),
  },
  'last victory: Open Fumi’s letter': {
    createDevice: createStoryDeviceFactory({ gateCityId: LAST_CITY.id }, save => {
      const { id, lineIds } = getConversation(getBoss(LAST_CITY.bossId).victoryConversationId);
      recordBossWin(save, LAST_CITY.id);
      saveConversationPosition(save, id, lineIds.length - 1);
      deleteItems(save);
    }),
    route: ['BossFight', { cityId: LAST_CITY.id }],
    prepareScreen: async () => {
      await pressText('Hear the story');
      while (screen.queryByTestId('advance-dialogue')) {
        await pressElement(createTestIdQuery('advance-dialogue'));
      }
    },
    getElement: createTextQuery('Open Fumi’s letter'),
  },
  'ending: I have read it': {
    createDevice: createFinishedDevice,
    route: ['Ending', { isReplay: false }],
    getElement: createTextQuery('I have read it'),
  },
};
