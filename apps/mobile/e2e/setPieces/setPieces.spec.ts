import {
  listAnswerTaps,
  listRetryTaps,
  listStoryRounds,
  STAGE_NAMES,
} from '../../__tests__/setPieces/storyRounds';
import { insertWordJoiners } from '../../src/lib/japaneseRuns';
import { isConversationFinished } from '../../src/store/story';
import {
  advanceDialogue,
  getStep,
  openLine,
  playConversation,
  tapAllInDialogue,
} from '../support/dialogue';
import { readSave } from '../support/save';
import { tapAfterGuard } from '../support/taps';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

for (const stage of STAGE_NAMES) {
  test(`${stage}: a wrong answer gives the hint, and a correct retry moves on`, async ({
    page,
  }) => {
    const [storyRound] = listStoryRounds(stage);
    const { round, hint, lineIndex } = storyRound;
    await openLine(page, storyRound);
    await advanceDialogue(page);

    await tapAllInDialogue(page, listAnswerTaps(round, 'wrong'));
    await expect(page.getByText(insertWordJoiners(hint))).toBeInViewport();

    await tapAfterGuard(page.getByRole('button', { name: 'Try again' }));
    await tapAllInDialogue(page, listRetryTaps(round));
    await advanceDialogue(page);
    await expect(getStep(page, lineIndex + 1, 'line')).toBeVisible();
  });
}

test('a conversation of several rounds plays to its end', async ({ page }) => {
  const [{ conversationId }] = listStoryRounds('menu');
  await openLine(page, { conversationId, lineIndex: 0 });
  await playConversation(page, conversationId);
  expect(isConversationFinished(await readSave(page), conversationId)).toBe(true);
});
