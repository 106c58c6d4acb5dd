/** Renders the people kit's contact sheets. Usage: tsx scripts/people/render.ts [output_directory] */
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {
  drawFigure,
  drawPortrait,
  FIGURE_ASPECT_RATIO,
} from '../../src/components/people/drawing/figure';
import { BACKDROP_COLORS } from '../../src/components/people/drawing/palette';
import type { Look } from '../../src/data/types/look';
import { formatSvg } from './formatSvg';
import { SHEETS, type Sheet } from './sheets';

const LABEL_HEIGHT = 18;
const BACKGROUND_COLOR = '#D5D9D2';

/** Shows `picture` as Portrait does by default. */
function formatOnDisc(picture: string, size: number, look: Look): string {
  const color = BACKDROP_COLORS[look.outfitColor];
  return `<g clip-path="url(#disc)"><rect width="${size}" height="${size}" fill="${color}"/>${picture}</g>`;
}

/** Each label ends with the drawing's path count. */
function formatSheet({ kind, cellHeight, columnCount, cells }: Sheet): string {
  const cellWidth = kind === 'figure' ? cellHeight * FIGURE_ASPECT_RATIO : cellHeight;
  const rowHeight = cellHeight + LABEL_HEIGHT;
  const groups = cells.map(({ label, look, expression = 'neutral', facing, pose }, index) => {
    const drawing =
      kind === 'figure'
        ? drawFigure(look, expression, facing, pose)
        : drawPortrait(look, expression);
    const picture = formatSvg(drawing, cellWidth, cellHeight);
    const x = (index % columnCount) * cellWidth;
    const y = Math.floor(index / columnCount) * rowHeight;
    return `<g transform="translate(${x} ${y})">
      ${kind === 'figure' ? picture : formatOnDisc(picture, cellHeight, look)}
      <text x="${cellWidth / 2}" y="${rowHeight - 5}">${label} (${drawing.paths.length})</text>
    </g>`;
  });
  const radius = cellHeight / 2;
  const height = Math.ceil(cells.length / columnCount) * rowHeight;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${columnCount * cellWidth}" height="${height}"
    font-family="sans-serif" font-size="10" text-anchor="middle">
    <clipPath id="disc"><circle cx="${radius}" cy="${radius}" r="${radius}"/></clipPath>
    <rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>${groups.join('')}
  </svg>`;
}

async function renderSheets(outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, sheet] of Object.entries(SHEETS)) {
    const outputPath = path.join(outputDirectory, `${name}.png`);
    await sharp(Buffer.from(formatSheet(sheet))).toFile(outputPath);
    console.log(outputPath);
  }
}

renderSheets(process.argv[2] ?? path.join(tmpdir(), 'fudemichi-people'));
