/** Turns content tables into the JSON strings that the app bundles, storing each token once. */
import { stringifyAsAscii } from '../../system/stringifyAsAscii';
import { curlProseQuotes } from './curlQuotes';

function isToken(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'startsPhrase' in value;
}

export class TableSerializer {
  private readonly indexesByTokenJson = new Map<string, number>();

  /** Each token is written as its index in `listTokenJson()`. `src/data/parseTable.ts` undoes it. */
  stringifyTables(tables: object): Record<string, string> {
    const replaceValue = (key: string, value: unknown): unknown =>
      isToken(value) ? this.getTokenIndex(value) : curlProseQuotes(key, value);
    return Object.fromEntries(
      Object.entries(tables).map(([name, table]) => [name, stringifyAsAscii(table, replaceValue)]),
    );
  }

  listTokenJson(): string[] {
    return [...this.indexesByTokenJson.keys()];
  }

  private getTokenIndex(token: unknown): number {
    const json = stringifyAsAscii(token, curlProseQuotes);
    const index = this.indexesByTokenJson.get(json) ?? this.indexesByTokenJson.size;
    this.indexesByTokenJson.set(json, index);
    return index;
  }
}
