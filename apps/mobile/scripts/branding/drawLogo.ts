/** The logo: a brush stroke that winds, as a road, towards a mountain and the sun. */
import { buildRoadPath } from './buildRoadPath';

const BACKGROUND_COLOR = '#14714B';

const PALETTES = {
  color: { paper: '#FCFAF4', mountain: '#58A982', sun: '#F4683C' },
  monochrome: { paper: '#FFFFFF', mountain: '#FFFFFF99', sun: '#FFFFFF' },
};

const LOGO_SIZE = 100;
const MOUNTAIN_PATH = 'M17 40C35 35 46 23 53 11H63C70 23 80 35 97 40Z';
const SNOW_PATH =
  'M53 11H63Q66.3 16.7 70.6 21.9L64.5 19.5 62 24 58 20 53.5 24 51.5 19.5 45.2 21.9Q49.7 16.7 53 11Z';

export interface LogoOptions {
  palette: keyof typeof PALETTES;
  background: 'none' | 'square' | 'circle';
  /** The width of the artwork as a fraction of the image's width. */
  scale: number;
}

/** Returns a square SVG document. */
export function drawLogo({ palette, background, scale }: LogoOptions): string {
  const colors = PALETTES[palette];
  const margin = (LOGO_SIZE * (1 - scale)) / 2;
  const backgroundElements = {
    none: '',
    square: `<rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>`,
    circle: `<circle cx="50%" cy="50%" r="46%" fill="${BACKGROUND_COLOR}"/>`,
  };
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">`,
    backgroundElements[background],
    `<g transform="translate(${margin} ${margin}) scale(${scale})">`,
    `<circle cx="28" cy="19" r="9.5" fill="${colors.sun}"/>`,
    `<path d="${MOUNTAIN_PATH}" fill="${colors.mountain}"/>`,
    `<path d="${SNOW_PATH}" fill="${colors.paper}"/>`,
    `<path d="${buildRoadPath()}" fill="${colors.paper}"/>`,
    '</g></svg>',
  ].join('');
}
