/** Answers whichever question is on screen, in Review, a lesson test or the Boss Fight. */
import type { Locator, Page } from '@playwright/test';
import { GLYPH_SIZE } from '../../src/data/glyphs';
import { getItem } from '../../src/data/items';
import type { GrammarItem, Item } from '../../src/data/types';
import type { QuestionType } from '../../src/game/questions/questionTypes';
import { waitForGuardRelease } from './taps';
import { drawStroke, writeGlyph, writeStrokes } from './writing';

const WRITING_TRY_COUNT = 2;

/** A zigzag across the whole box, which resembles no stroke. */
const SCRIBBLE = [0.1, 0.9, 0.1, 0.9, 0.1].map((x, index) => ({
  x: x * GLYPH_SIZE,
  y: (0.9 - 0.2 * index) * GLYPH_SIZE,
}));

export interface ShownQuestion {
  type: QuestionType;
  item: Item;
  missingStrokeIndex: number;
}

function locateQuestion(page: Page): Locator {
  return page.getByTestId(/^question\|/).filter({ visible: true });
}

export async function readQuestion(page: Page): Promise<ShownQuestion> {
  const testId = String(await locateQuestion(page).getAttribute('data-testid'));
  const [, type, itemId, strokeIndex] = testId.split('|');
  return {
    type: type as QuestionType,
    item: getItem(itemId),
    missingStrokeIndex: Number(strokeIndex),
  };
}

export async function typeAnswer(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your answer' }).fill(text);
  await page.getByRole('button', { name: 'Check' }).tap();
}

async function placeTiles(page: Page, tileIndexes: readonly number[]): Promise<void> {
  for (const tileIndex of tileIndexes) {
    await locateQuestion(page).getByTestId(`tile-${tileIndex}`).tap();
  }
  await page.getByRole('button', { name: 'Check' }).tap();
}

async function findTileOrder(page: Page, { id, tileDrills }: GrammarItem): Promise<number[]> {
  const promptText = await page.getByTestId('question-prompt').innerText();
  const puzzle = tileDrills.find(({ sentence }) => promptText.includes(sentence.en));
  if (!puzzle) {
    throw new Error(`No tile drill of "${id}" matches the prompt "${promptText}"`);
  }
  return puzzle.acceptedOrders[0];
}

/** Handles every type but 'grammar-conjugation', whose answer goes through `typeAnswer`. */
export async function answerCorrectly(page: Page): Promise<ShownQuestion> {
  await waitForGuardRelease(page);
  const question = await readQuestion(page);
  const { type, item, missingStrokeIndex } = question;
  if (type === 'missing-stroke') {
    await writeStrokes(page, item.jp, [missingStrokeIndex]);
  } else if (type.endsWith('-writing')) {
    await writeGlyph(page, item.jp);
  } else if (type.endsWith('-typing')) {
    await typeAnswer(page, item.romaji);
  } else if (type === 'grammar-tiles' && item.kind === 'grammar') {
    await placeTiles(page, await findTileOrder(page, item));
  } else {
    await locateQuestion(page).getByTestId('correct-choice').getByRole('button').tap();
  }
  return question;
}

/** Uses up the free redraw of a writing question too. */
export async function answerWrongly(page: Page): Promise<ShownQuestion> {
  const question = await readQuestion(page);
  const { type } = question;
  if (type === 'missing-stroke' || type.endsWith('-writing')) {
    for (let tryCount = 0; tryCount < WRITING_TRY_COUNT; tryCount++) {
      await drawStroke(page, SCRIBBLE);
      if (type !== 'missing-stroke') {
        await page.getByRole('button', { name: 'Check' }).tap();
      }
    }
  } else if (type.endsWith('-typing') || type === 'grammar-conjugation') {
    await typeAnswer(page, 'nununu');
  } else if (type === 'grammar-tiles') {
    await placeTiles(page, [0]);
  } else {
    await locateQuestion(page).getByTestId('wrong-choice').first().getByRole('button').tap();
  }
  return question;
}
