/** Compiles the content directory. Every script that needs the content starts here. */
import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';
import { JAPANESE_FONT_PATH } from '../system/paths';
import { compileFiles, type CompiledContent } from './compileFiles';
import { readContentFiles } from './sources';

/** Throws one error with a `file:line: cause` row for each error in the content. */
export function compileContent(cityId?: string): CompiledContent {
  const { characterSet } = createFont(readFileSync(JAPANESE_FONT_PATH)) as Font;
  const fontGlyphs = new Set(characterSet.map(codePoint => String.fromCodePoint(codePoint)));
  const hasFontGlyph = (glyph: string): boolean => fontGlyphs.has(glyph);
  const { errors, ...content } = compileFiles(readContentFiles(), hasFontGlyph, cityId);
  if (errors.length > 0) {
    const rows = errors.map(({ file, line, message }) => `${file}:${line}: ${message}`);
    throw new Error([...rows, `Content errors: ${errors.length}`].join('\n'));
  }
  return content;
}
