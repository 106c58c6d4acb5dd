/** JSON for the bundle. Hermes stores a string with any non-ASCII character as UTF-16, at twice the size. */
export function stringifyAsAscii(
  value: unknown,
  replacer?: (key: string, value: unknown) => unknown,
): string {
  return JSON.stringify(value, replacer).replace(
    /[^ -~]/g,
    codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
