/** Turns content tables into the JSON strings that the app bundles, storing each token once. */
import { curlProseQuotes } from './curlQuotes';

function isToken(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'startsPhrase' in value;
}

/** Hermes stores an ASCII string in one byte a character, and any other string in two. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export class TableSerializer {
  private readonly indexesByTokenJson = new Map<string, number>();

  /** Each token is written as its index in `listTokenJson()`. `src/data/parseTable.ts` undoes it. */
  stringifyTables(tables: object): Record<string, string> {
    const replaceValue = (key: string, value: unknown): unknown =>
      isToken(value) ? this.getTokenIndex(value) : curlProseQuotes(key, value);
    return Object.fromEntries(
      Object.entries(tables).map(([name, table]) => [
        name,
        escapeNonAscii(JSON.stringify(table, replaceValue)),
      ]),
    );
  }

  listTokenJson(): string[] {
    return [...this.indexesByTokenJson.keys()].map(escapeNonAscii);
  }

  private getTokenIndex(token: unknown): number {
    const json = JSON.stringify(token, curlProseQuotes);
    const index = this.indexesByTokenJson.get(json) ?? this.indexesByTokenJson.size;
    this.indexesByTokenJson.set(json, index);
    return index;
  }
}
