/** Plays conversations through the Dialogue screen, taking the answers from the story data. */
import { expect, type Locator, type Page } from '@playwright/test';
import { listAnswerTaps } from '../../__tests__/setPieces/storyRounds';
import { playStory } from '../../dev/playStory';
import { getItem } from '../../src/data/items';
import { getConversation, getLine } from '../../src/data/story';
import type { Choice, DialogueLine } from '../../src/data/types';
import { hasQuestion } from '../../src/game/dialogue/hasQuestion';
import type { Step } from '../../src/game/dialogue/flowTypes';
import { saveConversationPosition } from '../../src/store/story';
import { completeLesson } from './lesson';
import { openAppWithSave } from './save';
import { enterCity, followQuestPanel } from './story';
import { tapAfterGuard, waitForGuardRelease } from './taps';
import { writeWord } from './writing';

/** Opens the app on one line of an arrival or a quest conversation. */
export async function openLine(
  page: Page,
  { conversationId, lineIndex }: { conversationId: string; lineIndex: number },
): Promise<void> {
  const { cityId, kind } = getConversation(conversationId);
  await openAppWithSave(page, save => {
    playStory(save, { until: { conversationId } });
    saveConversationPosition(save, conversationId, lineIndex);
  });
  await enterCity(page, cityId);
  if (kind === 'quest') {
    await followQuestPanel(page, cityId);
  }
}

export function getStep(page: Page, lineIndex: number, kind: Step['kind']): Locator {
  return page.getByTestId(`line-${lineIndex}-${kind}`).filter({ visible: true });
}

export async function tapAllInDialogue(page: Page, testIds: readonly string[]): Promise<void> {
  for (const testId of testIds) {
    await tapAfterGuard(page.getByTestId(testId));
  }
}

export function advanceDialogue(page: Page): Promise<void> {
  return tapAfterGuard(page.getByTestId('advance-dialogue'));
}

export function pickChoice(page: Page, { text }: Choice): Promise<void> {
  return tapAfterGuard(
    page.getByTestId('choices').getByRole('button', { name: text, exact: true }),
  );
}

export async function submitTiles(page: Page, order: readonly number[]): Promise<void> {
  await tapAllInDialogue(
    page,
    order.map(tileIndex => `tile-${tileIndex}`),
  );
  await page.getByRole('button', { name: 'Check' }).tap();
}

async function answerQuestion(page: Page, { id, choices, activity }: DialogueLine): Promise<void> {
  const correctChoice = choices?.find(choice => choice.correct);
  if (correctChoice) {
    return pickChoice(page, correctChoice);
  }
  switch (activity?.kind) {
    case 'tiles':
      return submitTiles(page, activity.puzzle.acceptedOrders[0]);
    case 'write':
      await writeWord(page, activity.glyphs.join(''));
      return page.getByTestId('submit-writing').tap();
    case 'set-piece':
      return tapAllInDialogue(page, listAnswerTaps(activity.round, 'correct'));
    default:
      throw new Error(
        `answerQuestion: line "${id}" has unsupported activity kind "${activity?.kind}"`,
      );
  }
}

/** The card opens only for a point that is not collected. */
async function closeNewGrammarCard(page: Page, line: DialogueLine): Promise<void> {
  if (!line.newItemIds.some(itemId => getItem(itemId).kind === 'grammar')) {
    return;
  }
  await waitForGuardRelease(page);
  if (await page.getByText('New grammar').isVisible()) {
    await page.getByRole('button', { name: 'Close' }).tap();
  }
}

/** Advances through the steps that need no answer, such as a reply, a keepsake or the summary. */
async function finishLine(page: Page, dialogue: Locator, lineIndex: number): Promise<void> {
  const step = dialogue.getByTestId(new RegExp(`^line-${lineIndex}-`));
  const readTestIds = () => step.evaluateAll(steps => steps.map(({ dataset }) => dataset.testid));
  for (let [testId] = await readTestIds(); testId; [testId] = await readTestIds()) {
    if (testId.endsWith('summary')) {
      await tapAfterGuard(page.getByRole('button', { name: 'Collect all' }));
    } else {
      await advanceDialogue(page);
    }
    await expect(dialogue.getByTestId(testId)).toHaveCount(0);
  }
}

async function playLine(page: Page, line: DialogueLine, lineIndex: number): Promise<void> {
  const dialogue = page.getByTestId(`dialogue-${line.conversationId}`);
  const lineStep = dialogue.getByTestId(`line-${lineIndex}-line`);
  await closeNewGrammarCard(page, line);
  await expect(lineStep).toBeVisible();
  const lessonButton = page.getByTestId('start-lesson');
  if (line.activity?.kind === 'lesson' && (await lessonButton.isVisible())) {
    await tapAfterGuard(lessonButton);
    await completeLesson(page, line.activity.lessonId);
    await expect(lineStep).toHaveCount(0);
  } else if (hasQuestion(line)) {
    await advanceDialogue(page);
    await answerQuestion(page, line);
    await expect(page.getByTestId('advance-dialogue')).toBeVisible();
  }
  await finishLine(page, dialogue, lineIndex);
}

/** Plays an open conversation from `startIndex` until it closes, and collects its words. */
export async function playConversation(
  page: Page,
  conversationId: string,
  startIndex = 0,
): Promise<void> {
  await expect(page.getByTestId(`dialogue-${conversationId}`)).toBeAttached();
  const { lineIds } = getConversation(conversationId);
  for (let lineIndex = startIndex; lineIndex < lineIds.length; lineIndex++) {
    await playLine(page, getLine(lineIds[lineIndex]), lineIndex);
  }
}
