/** A finished story, with at least one record in every table. */
import { getConversation, getLine, listCities } from '../../src/data/story';
import { recordReviewAnswer } from '../../src/store/answers';
import { updateProfile } from '../../src/store/profile';
import type { SaveStore } from '../../src/store/save/SaveStore';
import { queueBestScore, recordScore } from '../../src/store/scores';
import { setPracticePosition } from '../../src/store/writing';
import { writeGlyphs } from '../finishedGame';
import { completeEnding, playStory } from '../playStory';
import { populateSave as populateNewPlayer } from './newPlayer';

const ANSWER_COUNT = 40;
const GLYPHS = ['あ', 'い', 'シ', 'ツ', '日', '本'];

/** A finished story leaves no such records, so they are written directly. */
function putUnfinishedActivities(save: SaveStore): void {
  const { id, lineIds } = getConversation(String(listCities()[0].arrivalConversationId));
  save.putRecord('conversationPositions', id, { lineIndex: 2 });
  for (const { activity } of lineIds.map(getLine)) {
    if (activity?.kind === 'lesson') {
      save.putRecord('lessonProgress', activity.lessonId, {
        testItemIds: ['kana:い', 'kana:あ'],
        missedItemIds: ['kana:い'],
        completedStepKeys: ['question|kana:い'],
      });
    }
  }
}

export function populateSave(save: SaveStore): void {
  populateNewPlayer(save);
  playStory(save, { seed: 1 });
  completeEnding(save);
  putUnfinishedActivities(save);
  [...save.getKeys('items')].slice(0, ANSWER_COUNT).forEach((itemId, index) => {
    const correct = index % 4 !== 0;
    recordReviewAnswer(save, { itemId, questionType: 'word-listening', correct, ms: 2400 });
  });
  save.putRecord('mistakes', 'kana:シ', {
    skillWeights: { listening: 2 },
    confusionWeights: { 'kana:ツ': 2 },
  });
  writeGlyphs(save, GLYPHS);
  setPracticePosition(save, { glyphs: GLYPHS, startIndex: 2 });
  recordScore(save, 'kana', 210);
  recordScore(save, 'kanji', 96);
  queueBestScore(save, 'kana');
  updateProfile(save, { reminderTime: '19:30' });
}
