/** Turns content into the compact JSON strings that the app bundles. `src/data/parseTable.ts` reads them. */
import type { Sentence } from '../../../src/data/types';
import { stringifyAsAscii } from '../../system/stringifyAsAscii';
import { curlProseQuotes } from './curlQuotes';

function hasField(value: unknown, field: string): boolean {
  return typeof value === 'object' && value !== null && field in value;
}

function isSentence(value: unknown): value is Sentence {
  return hasField(value, 'tokens');
}

export class TableSerializer {
  private readonly indexesByJson = new Map<string, number>();

  stringifyTables(tables: object): Record<string, string> {
    return Object.fromEntries(
      Object.entries(tables).map(([name, table]) => [
        name,
        stringifyAsAscii(table, (key, value) => this.replaceValue(key, value)),
      ]),
    );
  }

  /** Each distinct token and item id once. */
  listPoolJson(): string[] {
    return [...this.indexesByJson.keys()];
  }

  private replaceValue(key: string, value: unknown): unknown {
    if (isSentence(value)) {
      const itemIds = value.itemIds.map(itemId => this.getPoolIndex(itemId));
      return { ...value, itemIds, jp: undefined, furigana: undefined };
    }
    const isToken = hasField(value, 'startsPhrase');
    return isToken ? this.getPoolIndex(value) : curlProseQuotes(key, value);
  }

  private getPoolIndex(value: unknown): number {
    const json = stringifyAsAscii(value, curlProseQuotes);
    const index = this.indexesByJson.get(json) ?? this.indexesByJson.size;
    this.indexesByJson.set(json, index);
    return index;
  }
}
