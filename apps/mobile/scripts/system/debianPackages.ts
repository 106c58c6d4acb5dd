/** Checks for the Debian packages that the authoring scripts need. */
import { existsSync } from 'node:fs';
import which from 'which';

function createMissingError(name: string, debianPackage: string): Error {
  return new Error(`${name} was not found. Install the Debian package ${debianPackage}.`);
}

/** Throws unless `command` is on PATH. */
export function requireCommand(command: string, debianPackage: string): void {
  if (which.sync(command, { nothrow: true }) === null) {
    throw createMissingError(command, debianPackage);
  }
}

/** Returns `filePath`, and throws if it does not exist. */
export function requireFile(filePath: string, debianPackage: string): string {
  if (!existsSync(filePath)) {
    throw createMissingError(filePath, debianPackage);
  }
  return filePath;
}
