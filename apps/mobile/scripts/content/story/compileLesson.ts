/** Compiles a kana or kanji lesson inside a conversation. */
import type { Lesson, Sentence } from '../../../src/data/types';
import { NARRATOR_VOICE } from '../../voice/voices';
import {
  checkKanaTaught,
  checkKanjiTaught,
  formatItemIds,
  readDisplayText,
} from '../checks/taughtChecks';
import { recordIntroduction, type CityContext } from '../context';
import { checkKey, findChild, listChildren, splitGlyphs } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { renderSentence } from '../sentences/renderSentence';
import { createToken, type ResolvedToken } from '../sentences/resolvedToken';
import { listHomographs } from '../sentences/resolveLexeme';
import { resolveSentence } from '../sentences/resolveSentence';
import { getWrittenForm, listKanji, splitSentence } from '../sentences/splitSentence';
import type { ConversationContext } from './storyContext';

const MAX_KANA_PER_LESSON = 5;
const MAX_KANJI_PER_LESSON = 3;

/** Resolves text to read or write. It may be one word that is not an item: 家(いえ), アイス, あ. */
export function resolvePracticeText(node: OutlineNode, city: CityContext): ResolvedToken[] {
  const [japanese, english] = node.fields;
  const [chunk, ...otherChunks] = splitSentence(japanese);
  const isFreeWord =
    chunk !== undefined &&
    otherChunks.length === 0 &&
    (chunk.reading !== null || listKanji(chunk.text).length === 0) &&
    listHomographs(chunk, city.vocabulary).every(({ forms }) => forms.includes('stem'));
  if (!isFreeWord) {
    return resolveSentence(node, japanese, city.vocabulary, { allowsUntaughtForms: true });
  }
  const form = getWrittenForm(node, chunk);
  const isLoneKana = chunk.reading === null && form.spelling.length === 1;
  if (!isLoneKana) {
    city.dictionaryEntries.push({
      cityId: city.cityId,
      ...form,
      partOfSpeech: null,
      isUnlisted: node.args.includes('unlisted'),
      source: node.source,
    });
  }
  return [createToken(form, { gloss: english, isSpokenFromKana: chunk.isSpokenFromKana })];
}

function parseGlyphIds(node: OutlineNode | undefined, context: ConversationContext): string[] {
  if (!node) {
    return [];
  }
  const { kana, kanji } = context.city.lexicon;
  return splitGlyphs(node.fields[0]).flatMap(glyph => {
    const entry = [...kana, ...kanji].find(candidate => candidate.glyph === glyph);
    if (!entry) {
      reportError(node, `${glyph} is not in this city's kanji.txt, or its "kana" in cities.txt.`);
    } else if (context.taughtIds.has(entry.id)) {
      reportError(node, `${glyph} has already been taught.`);
    }
    return entry?.id ?? [];
  });
}

function checkLesson(node: OutlineNode, lesson: Lesson, context: ConversationContext): void {
  const { itemIds, derivedItemIds, explanation } = lesson;
  const hasKanji = itemIds.some(id => id.startsWith('kanji:'));
  const maxCount = hasKanji ? MAX_KANJI_PER_LESSON : MAX_KANA_PER_LESSON;
  if (itemIds.length > maxCount) {
    reportError(node, `The lesson traces ${itemIds.length} characters. The limit is ${maxCount}.`);
  }
  if (itemIds.length === 0 && explanation.length === 0) {
    reportError(node, 'A lesson without "trace" needs "explain".');
  }
  const underivedIds = derivedItemIds.filter(id => {
    const baseId = getBaseKanaId(id);
    return baseId === id || !context.taughtIds.has(baseId);
  });
  if (underivedIds.length > 0) {
    reportError(node, `${formatItemIds(underivedIds)} cannot be derived from a taught kana.`);
  }
  if (context.tables.lessons.some(other => other.id === lesson.id)) {
    reportError(node, `The lesson key "${node.args[0]}" is already used in this city.`);
  }
  // A word with an untaught kanji would be shown in kana, and so practise nothing.
  for (const child of hasKanji ? listChildren(node, 'read') : []) {
    checkKanjiTaught(child, child.fields[0], context.taughtIds);
  }
}

/** Removes ゛ and ゜. In Unicode, each small kana stands just before its full-size form. */
function getBaseKanaId(id: string): string {
  return id
    .normalize('NFD')
    .replace(/\p{Mark}/u, '')
    .replace(/[ぁぃぅぇぉゃゅょっァィゥェォャュョッ]/, kana =>
      String.fromCharCode(kana.charCodeAt(0) + 1),
    );
}

function compileReadingWord(node: OutlineNode, context: ConversationContext): Sentence {
  const tokens = resolvePracticeText(node, context.city);
  const sentenceContext = { ...context, voice: NARRATOR_VOICE };
  const sentence = renderSentence(node.source, tokens, node.fields[1], sentenceContext);
  checkKanaTaught(node, sentence.tokens, context.taughtIds);
  return sentence;
}

export function compileLesson(node: OutlineNode, context: ConversationContext): Lesson {
  const { city, taughtIds } = context;
  const itemIds = parseGlyphIds(findChild(node, 'trace'), context);
  const derivedItemIds = parseGlyphIds(findChild(node, 'derived'), context);
  const glyphIds = [...itemIds, ...derivedItemIds];
  glyphIds.forEach(id => taughtIds.add(id));
  glyphIds.forEach(id => recordIntroduction(city, id, taughtIds));
  checkKey(node, node.args[0]);
  const lesson = {
    id: `${city.cityId}.${node.args[0]}`,
    cityId: city.cityId,
    title: readDisplayText(node, taughtIds),
    explanation: listChildren(node, 'explain').map(child => readDisplayText(child, taughtIds)),
    itemIds,
    derivedItemIds,
    readingWords: listChildren(node, 'read').map(child => compileReadingWord(child, context)),
  };
  checkLesson(node, lesson, context);
  context.tables.lessons.push(lesson);
  return lesson;
}
