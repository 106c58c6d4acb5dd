/** A tour of a review session with each layout of question and of feedback. */
import { addDueCard, collectEverything, type DueCard } from '../../../__tests__/review/dueCards';
import { startReview } from '../../review/reviewPage';
import { getButton, tapButton } from '../../support/controls';
import { answerCorrectly, answerWrongly, readQuestion } from '../../support/questions';
import { locateText, type Tour } from './tour';

const CARDS: DueCard[] = [
  { type: 'word-picture', itemId: 'word:電車', box: 2 },
  { type: 'word-listening', itemId: 'word:駅', box: 1 },
  { type: 'word-typing', itemId: 'word:猫', box: 3 },
  { type: 'word-gap', itemId: 'word:かばん', box: 4 },
  { type: 'kanji-writing', itemId: 'kanji:十', box: 4 },
  { type: 'grammar-tiles', itemId: 'grammar:no', box: 3 },
];
const MISSED_TYPES: DueCard['type'][] = ['word-picture', 'word-typing', 'kanji-writing'];

export const REVIEW_TOURS: Record<string, Tour> = {
  'review session': async (page, inspectScreen) => {
    const feedback = page.getByTestId('feedback');
    await startReview(page, save => {
      collectEverything(save);
      CARDS.forEach(card => addDueCard(save, card));
    });
    for (let cardIndex = 0; cardIndex < CARDS.length; cardIndex++) {
      const { type } = await readQuestion(page);
      await inspectScreen(type, getButton(page, 'I don’t know'));
      await (MISSED_TYPES.includes(type) ? answerWrongly(page) : answerCorrectly(page));
      await inspectScreen(`${type} feedback`, feedback);
      await tapButton(page, 'Continue');
      await feedback.waitFor({ state: 'hidden' });
    }
    // Each missed card is asked once more.
    for (let retryIndex = 0; retryIndex < MISSED_TYPES.length; retryIndex++) {
      await tapButton(page, 'I don’t know');
      await tapButton(page, 'Continue');
    }
    await inspectScreen('review summary', locateText(page, 'Review complete'));
    await tapButton(page, 'Done');
    await inspectScreen('nothing due', getButton(page, 'Take a smart test'));
  },
};
