/** The Welcome picture: a traveller on the brush road, which runs towards Mount Fuji. */
import { drawFigure } from '../../src/components/people/drawing/figure';
import { DEFAULT_AVATAR, getAvatarLook } from '../../src/data/avatar';
import type { SceneRect } from '../../src/data/sceneTypes';
import {
  drawBirdFlock,
  drawCastleTower,
  drawCircle,
  drawCloudBand,
  drawEllipse,
  drawGradient,
  drawHills,
  drawMountFuji,
  drawPagoda,
  drawParticles,
  drawPath,
  drawPine,
  drawShrub,
  drawStoneWall,
  drawTorii,
  drawTree,
  drawTreeLine,
  placeAt,
  SHADOW,
  type Markup,
} from '../art/kit';
import { buildRoadPath } from '../branding/buildRoadPath';
import { formatSvg } from '../people/formatSvg';

/** A short screen shows only the middle third of the height, so the subject stays inside it. */
export const HERO_RECT: SceneRect = { x: 0, y: 0, width: 640, height: 640 };

function drawDistance(): Markup {
  return [
    drawGradient({ ...HERO_RECT, height: 380 }, ['#7DBBE8', '#BFE0F0', '#FDE9D2']),
    drawCircle(482, 222, 52, '#F0714A'),
    drawCloudBand({ x: 130, y: 130, scale: 0.9 }),
    drawCloudBand({ x: 540, y: 86, scale: 0.7 }),
    drawBirdFlock({ x: 300, y: 140, scale: 0.8 }),
    drawMountFuji({ x: 400, y: 378, scale: 0.52 }),
    drawCloudBand({ x: 545, y: 282, scale: 0.6 }),
    drawHills({ left: -20, right: 660, y: 392, height: 56, color: '#9CC2B4', peakSpacing: 170 }),
    drawTreeLine({ left: -20, right: 660, y: 394, height: 26, color: '#F5C3D0' }),
  ];
}

function drawCountryside(): Markup {
  return [
    drawPath('M0 372Q150 352 330 380T640 366V640H0z', '#C5DC96'),
    placeAt(
      { x: 566, y: 384, scale: 0.25 },
      drawStoneWall({ left: -150, right: 150, y: 0, height: 70 }),
      drawCastleTower({ x: 0, y: -70, width: 220, tierCount: 3 }),
    ),
    drawPagoda({ x: 322, y: 380, scale: 0.17, tierCount: 5 }),
    drawPath('M0 440Q200 396 400 430T640 414V640H0z', '#B2D184'),
    drawPath('M0 540Q240 480 640 530V640H0z', '#9FC576'),
    `<path transform="translate(70 183) scale(5.8 4.55)" d="${buildRoadPath()}" fill="#FFF8E4"/>`,
    drawTorii({ x: 498, y: 432, scale: 0.17 }),
    drawPine({ x: 600, y: 484, scale: 0.36 }),
  ];
}

function drawTraveller(): Markup {
  const look = { ...getAvatarLook(DEFAULT_AVATAR), outfitColor: 'orange' as const };
  const figure = drawFigure(
    { ...look, accessories: ['backpack', 'brush'] },
    'happy',
    'right',
    'walk-1',
  );
  return [drawEllipse(46, 182, 38, 8, SHADOW), formatSvg(figure, 92, 184)];
}

export function drawHero(): Markup {
  return [
    drawDistance(),
    drawCountryside(),
    drawTree({ x: 36, y: 492, scale: 0.8, species: 'cherry', foliage: 'blossom' }),
    placeAt({ x: 212, y: 296, scale: 0.8 }, drawTraveller()),
    drawShrub({ x: 600, y: 644, scale: 1.5, flowerColor: '#F48FB1' }),
    drawShrub({ x: 12, y: 650, scale: 1.3, flowerColor: '#FFFFFF' }),
    drawParticles('petals', { x: 0, y: 180, width: 640, height: 440 }, 46),
  ];
}
