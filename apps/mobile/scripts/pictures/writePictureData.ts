/** Writes the pictures that the content uses as a module for src/data/pictures.ts. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DATA_DIRECTORY } from '../system/paths';
import { writeFileIfChanged } from '../system/writeFileIfChanged';
import { readPictureSvg } from './pictureLibrary';

const OUTPUT_PATH = path.join(GENERATED_DATA_DIRECTORY, 'pictures.ts');

/** Each picture is a string literal, so an SVG is parsed only when it is rendered. */
export function writePictureData(names: Iterable<string>): void {
  const entries = [...new Set(names)].sort().map(name => [name, readPictureSvg(name)]);
  const objectLiteral = JSON.stringify(Object.fromEntries(entries), null, 2);
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileIfChanged(
    OUTPUT_PATH,
    `export const PICTURE_SVGS: Record<string, string | undefined> = ${objectLiteral};\n`,
  );
}
