/** Tokyo Station's Marunouchi front on a clear April morning. */
import {
  COLORS,
  createSpots,
  drawBanner,
  drawBirdFlock,
  drawClouds,
  drawCounter,
  drawForegroundBed,
  drawGlow,
  drawGround,
  drawHedge,
  drawNoren,
  drawPaperLantern,
  drawParticles,
  drawPine,
  drawPlanter,
  drawPostbox,
  drawRect,
  drawShelves,
  drawSkyline,
  drawStreetLamp,
  drawTower,
  drawTrainCar,
  drawTree,
  getFarWidth,
  GROUND_Y,
  SHADOW,
  SKIES,
  type DistrictArt,
  type Markup,
} from '../../kit';
import {
  drawCentralPavilion,
  drawDomePavilion,
  drawStationTurret,
  drawStationWing,
} from './parts/stationBuilding';
import {
  drawBalloon,
  drawStationClock,
  drawStationSign,
  drawTravelBag,
  drawViaduct,
  VIADUCT_HEIGHT,
} from './parts/stationProps';

const WIDTH = 2200;
const NORTH_DOME_X = 330;
const SOUTH_DOME_X = 1510;
const CLOCK_Y = 290;
const TRACK_Y = GROUND_Y - VIADUCT_HEIGHT;

function drawFar(): Markup {
  const span = { left: 0, right: getFarWidth(WIDTH) };
  return [
    drawClouds({ ...span, y: 130 }),
    drawSkyline({ ...span, height: 420, color: '#BCD6E6' }),
    [
      [30, 470],
      [430, 440],
      [545, 500],
      [800, 455],
      [1075, 490],
      [1230, 420],
      [1500, 480],
    ].map(([left, height]) => drawTower({ left, right: left + 96, height, color: '#97BBD8' })),
    drawBirdFlock({ x: 345, y: 140, scale: 0.8 }),
  ];
}

/** The lunch-box shop and the parcel counter under the viaduct. */
const KIOSKS = [
  { text: 'えきべん', color: COLORS.indigo, goods: ['bento-box', 'rice-ball', 'sushi'] },
  { text: 'にもつ', color: COLORS.teal, goods: ['package', 'envelope', 'luggage'] },
];

function drawKiosk(index: number): Markup {
  const { goods, ...cloth } = KIOSKS[index];
  return [
    drawGlow(0, -160, 46),
    drawShelves({ x: -98, y: -128, width: 196, height: 48 }, goods),
    drawNoren({ x: -84, y: -158, width: 168, height: 42 }, cloth),
    drawPaperLantern({ x: 0, y: -194, scale: 0.52, color: COLORS.paper }),
    drawCounter({ left: -92, right: 92, y: 4, goods, color: COLORS.paleWood }),
  ];
}

function drawStreet(): Markup {
  return [
    drawGround({ left: 0, right: WIDTH, surface: 'paving', color: '#D8CFC3' }),
    drawRect(0, GROUND_Y, WIDTH, 9, SHADOW),
    drawViaduct({ left: 1680, right: WIDTH }, drawKiosk),
    [
      [0, 198],
      [462, 794],
      [1046, 1378],
    ].map(([left, right]) => drawStationWing({ left, right })),
    [NORTH_DOME_X, SOUTH_DOME_X].map(drawDomePavilion),

    drawCentralPavilion(920),
    [628, 1212, 1662].map(drawStationTurret),
    drawBalloon({ x: 392, y: 402, color: '#2F86E0', rotation: 6 }),
    drawBalloon({ x: 424, y: 412, color: '#F0483C', rotation: 14 }),
    drawPine({ x: 770, y: 590, scale: 0.62 }),
    drawPine({ x: 1070, y: 590, scale: 0.62, flip: true }),
    [
      [0, 180],
      [490, 830],
      [1010, 1360],
    ].map(([left, right]) => drawHedge({ left, right, y: 594, flowerColor: COLORS.pink })),
    drawTree({ x: 30, y: 604, species: 'cherry', foliage: 'blossom', scale: 0.86 }),
    drawTree({ x: 1250, y: 602, species: 'cherry', foliage: 'blossom', scale: 0.72, flip: true }),
    [575, 1130, 1690].map(x => drawStreetLamp({ x, y: 606 })),
    drawPostbox({ x: 1385, y: 604 }),
    [835, 1005].map(x => drawPlanter({ x, y: 604, flowerColor: COLORS.gold })),
    drawBanner({ x: 1936, y: 596, color: COLORS.gold, text: 'おべんとう', textColor: COLORS.ink }),
    drawForegroundBed({ left: 0, right: WIDTH, flowerColors: [COLORS.white, COLORS.pink] }),
    drawParticles('petals', { x: 0, y: 590, width: WIDTH, height: 120 }, 70),
  ];
}

export function drawDistrict(): DistrictArt {
  return {
    width: WIDTH,
    sky: SKIES.morning,
    far: drawFar(),
    street: drawStreet(),
    startX: NORTH_DOME_X,
    spots: createSpots([225, 435, 675, 752, 960, 1070, 1190, 1320, 1470, 1600, 1770, 2110]),
    sprites: {
      'station-clock': {
        markup: drawStationClock({ x: NORTH_DOME_X, y: CLOCK_Y }),
        pivot: 'center',
      },
      'station-sign': { markup: drawStationSign({ x: 575, y: 622 }) },
      'travel-bag': {
        markup: [
          drawTravelBag({ x: 868, y: 636, color: COLORS.blue, scale: 0.9 }),
          drawTravelBag({ x: 826, y: 646, color: COLORS.red }),
        ],
      },
      train: {
        markup: [
          drawTrainCar({ x: 1850, y: TRACK_Y, color: '#7DBE45', flip: true }),
          drawTrainCar({ x: 2040, y: TRACK_Y, color: '#7DBE45' }),
        ],
      },
    },
  };
}
