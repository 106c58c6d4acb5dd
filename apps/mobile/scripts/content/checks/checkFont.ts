/** Checks that the bundled Japanese font has every character that the game can show. */
import { listDescendants } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';

export function checkFont(roots: OutlineNode[], hasFontGlyph: (glyph: string) => boolean): void {
  for (const node of roots.flatMap(listDescendants)) {
    const glyphs = new Set([node.keyword, ...node.fields].join(''));
    const missingGlyphs = [...glyphs].filter(glyph => !hasFontGlyph(glyph));
    if (missingGlyphs.length > 0) {
      reportError(
        node,
        `The font has no glyph for ${missingGlyphs.join(', ')}. Respell it or run "npm run font".`,
      );
    }
  }
}
