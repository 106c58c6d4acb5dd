/** Reads handwriting files: one `{"char": "あ", "strokes": [[[x, y], …], …]}` a line. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { GLYPH_SIZE, getGlyph, hasGlyph } from '../../src/data/glyphs';
import { isTap } from '../../src/game/strokes';
import type { Stroke } from '../../src/game/strokes';
import { ORIGIN, getExtent } from '../../src/game/strokes/geometry';

/** A sample that reaches less far than this from the origin is from a smaller canvas. */
const MIN_REACH = GLYPH_SIZE / 3;

export interface Sample {
  character: string;
  strokes: Stroke[];
}

export type SampleLine = { sample: Sample } | { error: string };

const lineSchema = z.object({
  char: z.string().normalize().refine(hasGlyph, 'not a kana or jōyō kanji'),
  // Values after x and y, such as time or pressure, are ignored.
  strokes: z.array(z.array(z.tuple([z.number(), z.number()], z.unknown())).min(1)),
});

/** A relative `filePath` resolves against the directory in which npm was run. */
export function readSampleFile(filePath: string): SampleLine[] {
  return parseSampleLines(readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8'));
}

/** Returns one entry for each line that is not blank. */
export function parseSampleLines(text: string): SampleLine[] {
  return text
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [parseLine(line.trim(), index + 1)] : []));
}

function parseLine(line: string, lineNumber: number): SampleLine {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { error: `line ${lineNumber}: invalid JSON` };
  }
  const result = lineSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { error: `line ${lineNumber}: ${issue.path.join('.') || 'sample'}: ${issue.message}` };
  }
  const character = result.data.char;
  const strokes = scaleToBox(result.data.strokes.map(stroke => stroke.map(([x, y]) => ({ x, y }))));
  // In small writing a real dot is as short as a tap, so only surplus strokes count as taps.
  const hasSurplus = strokes.length > getGlyph(character).strokes.length;
  return {
    sample: { character, strokes: strokes.filter(stroke => !(hasSurplus && isTap(stroke))) },
  };
}

/** The format has no canvas size, so coordinates that cannot be box units are rescaled. */
function scaleToBox(strokes: Stroke[]): Stroke[] {
  const reach = getExtent([[ORIGIN], ...strokes]);
  const isInBoxUnits = reach === 0 || (reach >= MIN_REACH && reach <= GLYPH_SIZE);
  const scale = isInBoxUnits ? 1 : GLYPH_SIZE / (getExtent(strokes) || reach);
  return strokes.map(stroke => stroke.map(({ x, y }) => ({ x: x * scale, y: y * scale })));
}
