/** Authors type straight quotes, and the app shows the typographic ones of its interface. */

/** The keys of English prose. Romaji and meanings are compared with input, and stay as typed. */
const PROSE_KEYS = new Set([
  'about',
  'en',
  'explanation',
  'gloss',
  'hint',
  'instruction',
  'job',
  'label',
  'mnemonic',
  'narration',
  'prompt',
  'steps',
  'summary',
  'text',
  'title',
]);

function curlQuotes(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(curlQuotes);
  }
  return typeof value === 'string' ? value.replace(/"([^"]*)"/g, '“$1”').replace(/'/g, '’') : value;
}

/** A replacer for `JSON.stringify`. */
export function curlProseQuotes(key: string, value: unknown): unknown {
  return PROSE_KEYS.has(key) ? curlQuotes(value) : value;
}
