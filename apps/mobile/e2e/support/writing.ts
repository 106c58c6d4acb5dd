/** Writes on the canvas with real touch events. Points are in box units. */
import { expect, type Page } from '@playwright/test';
import { GLYPH_SIZE } from '../../src/data/glyphs';
import {
  getReferencePoints,
  resampleStroke,
  type Point,
  type Stroke,
} from '../../src/game/strokes';
import { waitForGuardRelease } from './taps';

/** Each touch event takes a frame, so model strokes are sampled like a quick finger. */
const SAMPLE_SPACING = 6;
const MIN_SAMPLE_COUNT = 5;
/** Chromium takes a finger that lifts without resting for a fling, and swallows the next tap. */
const REST_BEFORE_LIFT_MS = 100;

type TouchType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

export async function connectTouchscreen(page: Page) {
  const canvas = page.getByTestId('writing-canvas').filter({ visible: true });
  await waitForGuardRelease(page);
  // A trial action waits until the canvas is on screen, at rest and uncovered.
  await canvas.hover({ trial: true });
  const box = await canvas.evaluate(element => element.getBoundingClientRect().toJSON());
  const session = await page.context().newCDPSession(page);
  const scale = box.width / GLYPH_SIZE;
  /** `fingers` are the ones that are down; for 'touchEnd', the ones that lift, or none for all. */
  const sendTouch = (type: TouchType, fingers: (Point & { id?: number })[] = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (Date.now() - (type === 'touchEnd' ? 0 : REST_BEFORE_LIFT_MS)) / 1000,
      touchPoints: fingers.map(({ x, y, id = 0 }) => ({
        x: box.x + x * scale,
        y: box.y + y * scale,
        id,
      })),
    });
  return { sendTouch, disconnect: () => session.detach() };
}

export async function drawStrokes(page: Page, strokes: readonly Stroke[]): Promise<void> {
  const { sendTouch, disconnect } = await connectTouchscreen(page);
  for (const [start, ...points] of strokes) {
    await sendTouch('touchStart', [start]);
    for (const point of points) {
      await sendTouch('touchMove', [point]);
    }
    await sendTouch('touchEnd');
  }
  await disconnect();
}

export function drawStroke(page: Page, stroke: Stroke): Promise<void> {
  return drawStrokes(page, [stroke]);
}

export function sampleGlyph(glyph: string): Point[][] {
  return getReferencePoints(glyph).map(stroke =>
    resampleStroke(stroke, Math.max(MIN_SAMPLE_COUNT, Math.ceil(stroke.length / SAMPLE_SPACING))),
  );
}

/** Draws the model strokes with the given indices, in that order. */
export function writeStrokes(page: Page, glyph: string, strokeIndices: number[]): Promise<void> {
  const strokes = sampleGlyph(glyph);
  return drawStrokes(
    page,
    strokeIndices.map(index => strokes[index]),
  );
}

export function writeGlyph(page: Page, glyph: string): Promise<void> {
  return drawStrokes(page, sampleGlyph(glyph));
}

/** Fills a row of boxes, waiting for each character to reach its box. */
export async function writeWord(page: Page, text: string): Promise<void> {
  for (const [index, glyph] of Array.from(text).entries()) {
    await expect(page.getByLabel(`Characters written: ${index} of`)).toBeVisible();
    await writeGlyph(page, glyph);
  }
}
