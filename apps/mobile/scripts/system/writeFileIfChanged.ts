/** Leaves an up-to-date file untouched, because a dev server or a test may be reading it. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

export function writeFileIfChanged(filePath: string, text: string): void {
  if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== text) {
    writeFileSync(filePath, text);
  }
}
