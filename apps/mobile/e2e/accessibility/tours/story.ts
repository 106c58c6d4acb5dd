/** Tours of a city, the Journal, the Boss Fight and the ending. */
import type { Page } from '@playwright/test';
import { completeConversation, playStory } from '../../../dev/playStory';
import { FIRST_CITY, getFirstStep } from '../../../dev/storyFixtures';
import {
  getBoss,
  getConversation,
  getDistrict,
  getEnding,
  getQuest,
  getSign,
} from '../../../src/data/story';
import { listSignsInReverse } from '../../../src/game/story/ending';
import { getStepTarget } from '../../../src/game/story/nextStep';
import { recordBossWin, saveConversationPosition } from '../../../src/store/story';
import { answerDuelQuestions, enterCastle } from '../../support/boss';
import { getButton, tapButton } from '../../support/controls';
import { playConversation } from '../../support/dialogue';
import { answerWrongly } from '../../support/questions';
import { openAppWithSave } from '../../support/save';
import { enterCity, followQuestPanel, openCityAt, tapTarget } from '../../support/story';
import { tapTab } from '../../support/taps';
import { writeWord } from '../../support/writing';
import { closeSheet, freezeDate, locateText, type Tour } from './tour';

/** Edits the content as the page parses it, because every person in it has a conversation. */
async function removeConversations(page: Page, characterId: string): Promise<void> {
  await page.addInitScript(id => {
    const parseJson = JSON.parse;
    JSON.parse = (...parameters) => {
      const value = parseJson(...parameters);
      const character = Array.isArray(value) && value.find(record => record?.id === id);
      if (character) {
        character.conversationIds = [];
      }
      return value;
    };
  }, characterId);
}

export const STORY_TOURS: Record<string, Tour> = {
  'city and journal': async (page, inspectScreen) => {
    const { until, target, quest } = getFirstStep('sign');
    const dialog = page.getByRole('dialog');
    await openCityAt(page, until);
    await inspectScreen('street', page.getByTestId('avatar'));
    await tapButton(page, /Change district$/);
    await inspectScreen('district sheet', dialog);
    await closeSheet(page);
    await page.getByTestId('quest-panel').tap();
    await inspectScreen('quest sheet', dialog);
    await closeSheet(page);

    await tapButton(page, 'Journal');
    await inspectScreen('journal letter', page.getByTestId('letter'));
    await tapTab(page, 'Seals');
    await inspectScreen('journal seals', locateText(page, 'Respect seals'));
    await tapTab(page, 'Quests');
    const questRow = page.getByRole('button', { name: quest.title });
    await inspectScreen('journal quests', questRow);
    await questRow.tap();
    await inspectScreen('quest detail', dialog);
    await closeSheet(page);
    await tapButton(page, 'Back');

    await page.getByTestId('quest-guide').tap();
    await tapTarget(page, { kind: 'object', id: getDistrict(target.districtId).objects[0].id });
    await inspectScreen('object tooltip', page.getByTestId('object-tooltip'));
    await followQuestPanel(page, FIRST_CITY.id);
    await inspectScreen('faded sign', getButton(page, 'Repaint the sign'));
    await tapButton(page, 'Repaint the sign');
    await inspectScreen('sign canvas', page.getByTestId('writing-canvas'));
    await writeWord(page, getSign(target.id).glyphs.join(''));
    await inspectScreen('repainted sign', getButton(page, 'Back to the street'));
  },

  'last quest before the gate': async (page, inspectScreen) => {
    const requiredQuests = FIRST_CITY.questIds.map(getQuest).filter(quest => !quest.hidden);
    const [lastStep] = requiredQuests.flatMap(quest => quest.steps).slice(-1);
    const host = getStepTarget(lastStep);
    const [bystanderId] = getDistrict(host.districtId).characterIds.filter(id => id !== host.id);
    const { id: conversationId, lineIds } = getConversation(lastStep.targetId);
    await removeConversations(page, bystanderId);
    await openAppWithSave(page, save => {
      playStory(save, { until: { conversationId } });
      saveConversationPosition(save, conversationId, lineIds.length - 1);
    });
    await enterCity(page, FIRST_CITY.id);
    await page.getByTestId('quest-guide').tap();
    await tapTarget(page, { kind: 'gate', id: FIRST_CITY.bossId });
    await inspectScreen('gate sheet', page.getByRole('dialog'));
    await closeSheet(page);
    await tapTarget(page, { kind: 'person', id: bystanderId });
    await inspectScreen('person sheet', page.getByRole('dialog'));
    await closeSheet(page);
    await tapTarget(page, host);
    await playConversation(page, conversationId, lineIds.length - 1);
    await inspectScreen('finished quest sheet', page.getByTestId('dismiss-quest'));
  },

  'lost duel': async (page, inspectScreen) => {
    await freezeDate(page);
    await enterCastle(page, FIRST_CITY.id, save =>
      completeConversation(save, getBoss(FIRST_CITY.bossId).challengeConversationId),
    );
    await inspectScreen('challenge', page.getByTestId('start-duel'));
    await page.getByTestId('start-duel').tap();
    await inspectScreen('duel', page.getByRole('timer'));
    await answerWrongly(page);
    await inspectScreen('duel verdict', getButton(page, 'Continue'));
    await tapButton(page, 'Close');
    await inspectScreen('duel exit sheet', page.getByRole('dialog'));
    await closeSheet(page);
    await tapButton(page, 'Continue');
    await getButton(page, 'Continue').waitFor({ state: 'hidden' });
    await answerDuelQuestions(page, [false, false]);
    await inspectScreen('defeat', locateText(page, 'Not this time'));
  },

  'won duel': async (page, inspectScreen) => {
    await openAppWithSave(page, save => {
      playStory(save, { until: { gateCityId: FIRST_CITY.id } });
      recordBossWin(save, FIRST_CITY.id);
    });
    await page.getByTestId('finale-banner').tap();
    await inspectScreen('victory', getButton(page, 'Hear the story'));
  },

  'final letter': async (page, inspectScreen) => {
    await openAppWithSave(page, save => playStory(save));
    await inspectScreen('cleared map', page.getByTestId('finale-banner'));
    await page.getByTestId('finale-banner').tap();
    await inspectScreen('final letter', page.getByTestId('letter'));
  },

  ending: async (page, inspectScreen) => {
    const { ceremonyConversationId, replies } = getEnding();
    await openAppWithSave(page, save => {
      playStory(save);
      completeConversation(save, ceremonyConversationId);
    });
    await page.getByTestId('finale-banner').tap();
    const replyButton = page.getByRole('button', { name: replies[1].sentence.en });
    await inspectScreen('reply choices', replyButton);
    await replyButton.tap();
    await inspectScreen('reply canvas', page.getByTestId('writing-canvas'));
    await writeWord(page, replies[1].glyphs.join(''));
    await page.getByTestId('seal-message').waitFor();
    await inspectScreen('eight seals', getButton(page, 'Continue'));
    await tapButton(page, 'Continue');
    await inspectScreen('title', getButton(page, 'Walk the road home'));
    await tapButton(page, 'Walk the road home');
    await tapButton(page, 'Pause');
    await inspectScreen('road home', page.getByTestId('road-scene'));
    await getButton(page, 'Next sign').focus();
    for (let signIndex = 0; signIndex < listSignsInReverse().length; signIndex++) {
      await page.keyboard.press('Enter');
    }
    await inspectScreen('end of the road', locateText(page, 'It is your road now'));
  },
};
