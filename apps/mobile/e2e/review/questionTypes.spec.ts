import { addDueCard, collectEverything, type DueCard } from '../../__tests__/review/dueCards';
import { getButton } from '../support/controls';
import { answerCorrectly, readQuestion, typeAnswer } from '../support/questions';
import { expect, test } from '../support/test';
import { startReview } from './reviewPage';

const CARDS_BY_KIND: Record<string, DueCard[]> = {
  kana: [
    { type: 'kana-sound', itemId: 'kana:ぬ', box: 0 },
    { type: 'kana-listening', itemId: 'kana:ね', box: 1 },
    { type: 'kana-spelling', itemId: 'kana:っ', box: 1 },
    { type: 'kana-typing', itemId: 'kana:し', box: 2 },
    { type: 'kana-writing', itemId: 'kana:い', box: 4 },
  ],
  word: [
    { type: 'word-meaning', itemId: 'word:すみません', box: 0 },
    { type: 'word-picture', itemId: 'word:電車', box: 2 },
    { type: 'word-listening', itemId: 'word:駅', box: 1 },
    { type: 'word-reading', itemId: 'word:日本', box: 2 },
    { type: 'word-typing', itemId: 'word:猫', box: 3 },
    { type: 'word-gap', itemId: 'word:かばん', box: 4 },
  ],
  kanji: [
    { type: 'kanji-meaning', itemId: 'kanji:人', box: 0 },
    { type: 'kanji-look-alike', itemId: 'kanji:日', box: 1 },
    { type: 'kanji-reading', itemId: 'kanji:本', box: 2 },
    { type: 'kanji-typing', itemId: 'kanji:三', box: 5 },
    { type: 'kanji-writing', itemId: 'kanji:十', box: 4 },
  ],
  grammar: [
    { type: 'grammar-gap', itemId: 'grammar:wa', box: 0 },
    { type: 'grammar-tiles', itemId: 'grammar:no', box: 3 },
    { type: 'grammar-conjugation', itemId: 'grammar:masu', box: 4 },
  ],
};

for (const [kind, cards] of Object.entries(CARDS_BY_KIND)) {
  test(`every type of ${kind} question can be answered`, async ({ page }) => {
    await startReview(page, save => {
      collectEverything(save);
      cards.forEach(card => addDueCard(save, card));
    });
    const askedTypes = new Set<string>();
    for (let number = 1; number <= cards.length; number++) {
      await expect(page.getByText(`${number} / ${cards.length}`)).toBeVisible();
      const { type } = await readQuestion(page);
      askedTypes.add(type);
      await (type === 'grammar-conjugation' ? typeAnswer(page, 'tabemasu') : answerCorrectly(page));
      await expect(page.getByTestId('feedback')).toContainText('Correct');
      await getButton(page, 'Continue').tap();
    }
    expect(askedTypes).toEqual(new Set(cards.map(card => card.type)));
  });
}

test('a grammar point whose drills need uncollected words is asked by its meaning', async ({
  page,
}) => {
  await startReview(page, save =>
    addDueCard(save, { type: 'grammar-meaning', itemId: 'grammar:wa', box: 0 }),
  );
  expect((await answerCorrectly(page)).type).toBe('grammar-meaning');
  await expect(page.getByTestId('feedback')).toContainText('Correct');
});
