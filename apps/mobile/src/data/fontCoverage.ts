/** Which writable characters Klee One lacks. A system font might show their Chinese forms. */
import fontCoverage from './generated/fontCoverage.json';

export function isMissingFromFont(glyph: string): boolean {
  return fontCoverage.missingCharacters.includes(glyph);
}
