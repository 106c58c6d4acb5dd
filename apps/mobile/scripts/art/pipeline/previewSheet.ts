/** A contact sheet of one district: the whole street above, and phone-sized views below. */
import sharp, { type Sharp } from 'sharp';
import { drawFigure, FIGURE_ASPECT_RATIO } from '../../../src/components/people/drawing/figure';
import type { ScenePoint } from '../../../src/data/sceneTypes';
import { BODY_TYPES, HAIR_STYLES, OUTFIT_COLORS, OUTFITS } from '../../../src/data/types/look';
import { pickRandom } from '../../../src/lib/random';
import {
  FAR_PARALLAX,
  getFarWidth,
  PERSON_HEIGHT,
  SAFE_BOTTOM_Y,
  SAFE_TOP_Y,
  SCENE_HEIGHT,
  WALK_Y,
} from '../geometry';
import { createRandomFrom, drawRect, placeAt, serializeMarkup } from '../kit/svg';
import type { DistrictArt, Markup } from '../types';
import { drawFarLayer } from './layout';
import { rasterizeMarkup } from './rasterize';

const PHONE_WIDTH = 370;
const VIEW_COUNT = 5;
const GAP_PIXELS = 12;

function drawSamplePerson({ x, y }: ScenePoint): Markup {
  const random = createRandomFrom(x, y);
  const { viewBox, paths } = drawFigure({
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
    `<svg x="${x - width / 2}" y="${y - PERSON_HEIGHT}" width="${width}" height="${PERSON_HEIGHT}" viewBox="${viewBox}" stroke-linecap="round">`,
    paths.map(
      ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
    ),
    '</svg>',
  ];
}

function drawPopulatedStreet(art: DistrictArt): Markup {
  return [
    art.street,
    Object.values(art.sprites).map(({ markup }) => markup),
    [...art.spots, { x: art.startX, y: WALK_Y }].map(drawSamplePerson),
  ];
}

/** No viewport shows the whole street, so the far layer is stretched to fit behind it. */
function renderWholeStreet(art: DistrictArt): Promise<Buffer> {
  const far = `<g transform="scale(${art.width / getFarWidth(art.width)} 1)">${serializeMarkup(drawFarLayer(art))}</g>`;
  return rasterizeMarkup(
    [far, drawPopulatedStreet(art)],
    { x: 0, y: 0, width: art.width, height: SCENE_HEIGHT },
    1,
  ).toBuffer();
}

function renderPhoneView(art: DistrictArt, left: number, pixelWidth: number): Promise<Buffer> {
  const markup = [
    placeAt({ x: left * (1 - FAR_PARALLAX), y: 0 }, drawFarLayer(art)),
    drawPopulatedStreet(art),
    [SAFE_TOP_Y - 60, SAFE_BOTTOM_Y].map(y =>
      drawRect(left + 12, y, PHONE_WIDTH - 24, 60, '#FFFFFFA0', 16),
    ),
  ];
  return rasterizeMarkup(
    markup,
    { x: left, y: 0, width: PHONE_WIDTH, height: SCENE_HEIGHT },
    pixelWidth / PHONE_WIDTH,
  ).toBuffer();
}

/** The first view is the one at `startX`, and the others are spread over the rest of the street. */
function listViewLefts({ startX, width }: DistrictArt): number[] {
  const firstLeft = Math.min(Math.max(startX - PHONE_WIDTH / 2, 0), width - PHONE_WIDTH);
  const step = (width - PHONE_WIDTH) / (VIEW_COUNT - 1);
  const lefts = Array.from({ length: VIEW_COUNT }, (_, index) => index * step);
  return [firstLeft, ...lefts.toSpliced(Math.round(firstLeft / step), 1)];
}

export async function composePreviewSheet(art: DistrictArt): Promise<Sharp> {
  const columnWidth = Math.floor(art.width / VIEW_COUNT);
  const views = await Promise.all(
    listViewLefts(art).map(left => renderPhoneView(art, left, columnWidth - GAP_PIXELS)),
  );
  return sharp(await renderWholeStreet(art))
    .extend({ bottom: Math.ceil((SCENE_HEIGHT * columnWidth) / PHONE_WIDTH), background: 'white' })
    .composite(
      views.map((input, index) => ({
        input,
        left: index * columnWidth,
        top: SCENE_HEIGHT + GAP_PIXELS,
      })),
    );
}
