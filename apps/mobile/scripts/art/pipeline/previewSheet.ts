/** A contact sheet of one district: the whole street above, and phone-sized views below. */
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { drawFigure, FIGURE_ASPECT_RATIO } from '../../../src/components/people/drawing/figure';
import type { ScenePoint } from '../../../src/data/sceneTypes';
import { BODY_TYPES, HAIR_STYLES, OUTFIT_COLORS, OUTFITS } from '../../../src/data/types/look';
import { clampValue } from '../../../src/lib/math';
import { pickRandom } from '../../../src/lib/random';
import { formatSvg } from '../../people/formatSvg';
import {
  FAR_PARALLAX,
  PERSON_HEIGHT,
  SAFE_BOTTOM_Y,
  SAFE_TOP_Y,
  SCENE_HEIGHT,
  WALK_Y,
} from '../geometry';
import { createRandomFrom, drawRect } from '../kit/svg';
import type { DistrictArt, Markup } from '../types';
import { cropBitmap, rasterizeMarkup, type Bitmap } from './rasterize';
import type { RenderedScene } from './renderScene';

const PHONE_WIDTH = 370;
const VIEW_COUNT = 5;
const GAP_PIXELS = 12;

function drawSamplePerson({ x, y }: ScenePoint): Markup {
  const random = createRandomFrom(x, y);
  const drawing = drawFigure({
    body: pickRandom(BODY_TYPES, random),
    skin: 'light',
    face: 'gentle',
    hair: pickRandom(HAIR_STYLES, random),
    hairColor: 'black',
    outfit: pickRandom(OUTFITS, random),
    outfitColor: pickRandom(OUTFIT_COLORS, random),
    accessories: [],
  });
  const width = PERSON_HEIGHT * FIGURE_ASPECT_RATIO;
  return [
    `<g transform="translate(${x - width / 2} ${y - PERSON_HEIGHT})">`,
    formatSvg(drawing, width, PERSON_HEIGHT),
    '</g>',
  ];
}

function drawActors({ sprites, spots, startX }: DistrictArt): Markup {
  return [
    Object.values(sprites).map(({ markup }) => markup),
    [...spots, { x: startX, y: WALK_Y }].map(drawSamplePerson),
  ];
}

/** Where a slice of the scene goes on the sheet, in pixels. */
interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

async function placeSlice(
  bitmap: Bitmap,
  x: number,
  width: number,
  frame: Frame,
): Promise<OverlayOptions> {
  const height = Math.round((bitmap.rect.height * frame.height) / SCENE_HEIGHT);
  const slice = cropBitmap(bitmap, { ...bitmap.rect, x, width }).resize(frame.width, height, {
    fit: 'fill',
  });
  return {
    input: await slice.raw().toBuffer(),
    raw: { width: frame.width, height, channels: 4 },
    left: frame.left,
    top: frame.top,
  };
}

/** The first view is the one at `startX`, and the others are spread over the rest of the street. */
function listViewLefts({ startX, width }: DistrictArt): number[] {
  const firstLeft = clampValue(startX - PHONE_WIDTH / 2, 0, width - PHONE_WIDTH);
  const step = (width - PHONE_WIDTH) / (VIEW_COUNT - 1);
  const lefts = Array.from({ length: VIEW_COUNT }, (_, index) => index * step);
  return [firstLeft, ...lefts.toSpliced(Math.round(firstLeft / step), 1)];
}

export async function composePreviewSheet(
  art: DistrictArt,
  { far, street }: RenderedScene,
): Promise<Sharp> {
  const actors = await rasterizeMarkup(drawActors(art), street.rect, 1.25);
  const panelMarkup = [SAFE_TOP_Y - 60, SAFE_BOTTOM_Y].map(y =>
    drawRect(12, y, PHONE_WIDTH - 24, 60, '#FFFFFFA0', 16),
  );
  const panels = await rasterizeMarkup(panelMarkup, { ...street.rect, width: PHONE_WIDTH }, 1);

  // No viewport shows the whole street, so the far layer is stretched to fit behind it.
  const wholeFrame = { left: 0, top: 0, width: art.width, height: SCENE_HEIGHT };
  const wholeStreet = [far, street, actors].map(bitmap =>
    placeSlice(bitmap, 0, bitmap.rect.width, wholeFrame),
  );

  const width = Math.floor(art.width / VIEW_COUNT) - GAP_PIXELS;
  const height = Math.round((SCENE_HEIGHT * width) / PHONE_WIDTH);
  const top = SCENE_HEIGHT + GAP_PIXELS;
  const phoneViews = listViewLefts(art).flatMap((x, index) => {
    const frame = { left: index * (width + GAP_PIXELS), top, width, height };
    return [
      placeSlice(far, x * FAR_PARALLAX, PHONE_WIDTH, frame),
      placeSlice(street, x, PHONE_WIDTH, frame),
      placeSlice(actors, x, PHONE_WIDTH, frame),
      placeSlice(panels, 0, PHONE_WIDTH, frame),
    ];
  });

  const sheet = sharp({
    create: { width: art.width, height: top + height, channels: 3, background: 'white' },
  });
  return sheet.composite(await Promise.all([...wholeStreet, ...phoneViews]));
}
