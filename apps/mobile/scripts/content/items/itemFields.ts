/** Fields that words, kanji and grammar points compile alike. */
import { getGlyphItemId } from '../../../src/data/itemIds';
import type { Example, JlptLevel } from '../../../src/data/types';
import { hasPicture } from '../../pictures/pictureLibrary';
import { NARRATOR_VOICE } from '../../voice/voices';
import { formatItemIds } from '../checks/taughtChecks';
import { getTaughtIdsAtIntroduction, type CityContext } from '../context';
import type { LexiconEntry } from '../lexicon/types';
import { listChildren } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import {
  hashTokens,
  listItemIds,
  renderSentence,
  type SentenceContext,
} from '../sentences/renderSentence';
import { resolveSentence } from '../sentences/resolveSentence';
import { listKanji } from '../sentences/splitSentence';

export interface ItemContext {
  city: CityContext;
  defaultLevel: JlptLevel;
  /** The output table that examples are appended to. */
  examples: Example[];
}

export function splitMeanings(text: string): string[] {
  return text.split(/\s*;\s*/).filter(Boolean);
}

export function parsePicture(node: OutlineNode, name: string = ''): string | null {
  if (name !== '' && !hasPicture(name)) {
    reportError(node, `Unknown picture "${name}". scripts/pictures/searchPictures.ts lists names.`);
  }
  return name || null;
}

export function getCardContext(entry: LexiconEntry, city: CityContext): SentenceContext {
  return { city, taughtIds: getTaughtIdsAtIntroduction(city, entry.id), voice: NARRATOR_VOICE };
}

function listKanjiIds(text: string): string[] {
  return listKanji(text).map(kanji => getGlyphItemId('kanji', kanji));
}

/** Returns the ids of the examples. */
export function compileExamples(entry: LexiconEntry, { city, examples }: ItemContext): string[] {
  return listChildren(entry.node, 'example').map(node => {
    const [japanese, english] = node.fields;
    const tokens = resolveSentence(node, japanese, city.vocabulary);
    const kanjiIds = listKanjiIds(japanese);
    if (![...listItemIds(tokens), ...kanjiIds].includes(entry.id)) {
      reportError(node, `The example does not use ${formatItemIds([entry.id])}.`);
    }
    const id = `${city.cityId}.${hashTokens(entry.id, tokens)}`;
    if (examples.some(example => example.id === id)) {
      reportError(node, 'The item already has this example.');
    }
    const sentence = renderSentence(node.source, tokens, english, getCardContext(entry, city));
    if (kanjiIds.includes(entry.id) && !listKanjiIds(sentence.jp).includes(entry.id)) {
      reportError(
        node,
        `The example does not show ${formatItemIds([entry.id])}, because its word has an untaught kanji. It is displayed as "${sentence.jp}".`,
      );
    }
    examples.push({ id, ...sentence });
    return id;
  });
}
