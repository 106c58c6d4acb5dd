/** Checks that the bundled Japanese font has every character that the game can show. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont, type Font } from 'fontkit';
import { createLazy } from '../../../src/lib/lazy';
import { listDescendants } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';

const FONT_PATH = path.join(__dirname, '../../../assets/fonts/KleeOne-SemiBold.ttf');

const readCodePoints = createLazy(
  () => new Set((createFont(readFileSync(FONT_PATH)) as Font).characterSet),
);

export function checkFont(roots: OutlineNode[]): void {
  for (const node of roots.flatMap(listDescendants)) {
    const missingGlyphs = [...new Set([node.keyword, ...node.fields].join(''))].filter(
      glyph => !readCodePoints().has(glyph.codePointAt(0) ?? 0),
    );
    if (missingGlyphs.length > 0) {
      reportError(
        node,
        `The font has no glyph for ${missingGlyphs.join(', ')}. Respell it or run "npm run font".`,
      );
    }
  }
}
