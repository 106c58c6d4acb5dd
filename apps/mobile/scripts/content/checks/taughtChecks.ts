/** Checks that text shows, and that questions need, only what has been taught. */
import { getGlyphItemId } from '../../../src/data/itemIds';
import type { Sentence, Token } from '../../../src/data/types';
import { joinTokenTexts } from '../../../src/game/dialogue/spelling';
import type { TaughtIds } from '../context';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { listUntaughtKanji } from '../sentences/renderSentence';

/** `word:猫` gives 猫. */
export function formatItemIds(itemIds: Iterable<string>): string {
  return [...itemIds].map(id => id.slice(id.indexOf(':') + 1)).join(', ');
}

export function checkKanjiTaught(node: OutlineNode, text: string, taughtIds: TaughtIds): void {
  const untaughtKanji = listUntaughtKanji(text, taughtIds);
  if (untaughtKanji.length > 0) {
    reportError(node, `This shows the untaught kanji ${untaughtKanji.join(', ')}. Use kana.`);
  }
}

/** Returns the English of `node`, such as a hint, which may quote Japanese without furigana. */
export function readDisplayText(node: OutlineNode | undefined, taughtIds: TaughtIds): string {
  const text = node?.fields[0] ?? '';
  if (node) {
    checkKanjiTaught(node, text, taughtIds);
  }
  return text;
}

export function checkKanaTaught(node: OutlineNode, tokens: Token[], taughtIds: TaughtIds): void {
  const kana = new Set(joinTokenTexts(tokens).match(/[ぁ-ゖァ-ヺー]/g));
  const untaughtKana = [...kana].filter(glyph => !taughtIds.has(getGlyphItemId('kana', glyph)));
  if (untaughtKana.length > 0) {
    reportError(node, `The player must read the untaught kana ${untaughtKana.join(', ')} here.`);
  }
}

/** An answer introduces nothing: the player must already know its items and its kana. */
export function checkAnswerTaught(
  node: OutlineNode,
  answer: Pick<Sentence, 'itemIds' | 'tokens'>,
  taughtIds: TaughtIds,
): void {
  const untaughtIds = answer.itemIds.filter(id => !taughtIds.has(id));
  if (untaughtIds.length > 0) {
    reportError(node, `This uses ${formatItemIds(untaughtIds)} before a line has taught it.`);
  }
  checkKanaTaught(node, answer.tokens, taughtIds);
}
