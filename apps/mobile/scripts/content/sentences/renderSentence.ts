/** Derives the display text, furigana, romaji and speech of resolved tokens. */
import { createHash } from 'node:crypto';
import { getGlyphItemId } from '../../../src/data/itemIds';
import { joinSegmentTexts } from '../../../src/data/segments';
import { deriveSentenceText } from '../../../src/data/sentenceText';
import type { RubySegment, Sentence, Token } from '../../../src/data/types';
import { joinTokenTexts } from '../../../src/game/dialogue/spelling';
import {
  alignFurigana,
  toPronunciation,
  toRomaji,
  type WrittenForm,
} from '../../../src/game/language';
import { readKanjiReadings } from '../../strokes/kanjidic';
import { getClipPath, PAUSE_TOKEN, type SpeechToken } from '../../voice/speechRequest';
import type { Voice } from '../../voice/voices';
import type { CityContext, TaughtIds } from '../context';
import type { SourceLocation } from '../outline/parseOutline';
import { joinSpellings } from './joinSpellings';
import type { ResolvedToken } from './resolvedToken';
import { listKanji } from './splitSentence';

/** Where a sentence appears, and who says it. */
export interface SentenceContext {
  city: CityContext;
  taughtIds: TaughtIds;
  voice: Voice;
}

const HASH_LENGTH = 8;

export function listUntaughtKanji(text: string, taughtIds: TaughtIds): string[] {
  return [...new Set(listKanji(text))].filter(
    kanji => !taughtIds.has(getGlyphItemId('kanji', kanji)),
  );
}

export function splitFurigana({ spelling, reading }: WrittenForm): RubySegment[] {
  // Also true of a word with a reported error, which may hold kanji.
  return spelling === reading
    ? [{ text: spelling, reading: null }]
    : alignFurigana(spelling, reading, readKanjiReadings);
}

function getPronunciation({ kind, reading, isParticle }: ResolvedToken): string {
  const isSilent = kind === 'punctuation' || kind === 'player-name';
  return isSilent ? '' : toPronunciation(reading, isParticle);
}

function toSpeechToken(token: ResolvedToken): SpeechToken {
  const pronunciation = getPronunciation(token);
  return token.kind === 'player-name'
    ? PAUSE_TOKEN
    : { spelling: token.isSpokenFromKana ? pronunciation : token.spelling, pronunciation };
}

/** Registers a clip to synthesize, and returns its path. */
export function requestSpeech(
  source: SourceLocation,
  tokens: ResolvedToken[],
  city: CityContext,
  voice: Voice,
): string {
  const request = { directory: city.cityId, voice, tokens: tokens.map(toSpeechToken), source };
  city.speechRequests.push(request);
  return getClipPath(request);
}

/** Kana until all of the token's kanji are taught, but a number keeps its taught numerals: 三まい. */
function listDisplaySegments(token: ResolvedToken, taughtIds: TaughtIds): RubySegment[] {
  const { spelling, reading, numeralIds } = token;
  if (listUntaughtKanji(spelling, taughtIds).length === 0) {
    return splitFurigana(token);
  }
  const kanaSegments = [{ text: reading, reading: null }];
  const numeral = spelling.slice(0, numeralIds.length);
  if (numeral === '' || listUntaughtKanji(numeral, taughtIds).length > 0) {
    return kanaSegments;
  }
  const numeralSegments = splitFurigana(token).slice(0, numeral.length);
  // The numeral has no reading of its own in 二十歳 (はたち).
  if (joinSegmentTexts(numeralSegments) !== numeral) {
    return kanaSegments;
  }
  const numeralReading = numeralSegments.map(segment => segment.reading).join('');
  return [...numeralSegments, { text: reading.slice(numeralReading.length), reading: null }];
}

export function renderToken(token: ResolvedToken, taughtIds: TaughtIds): Token {
  const { kind, reading, itemId, forms, grammarIds, gloss, startsPhrase } = token;
  const segments = listDisplaySegments(token, taughtIds);
  const romaji = toRomaji(getPronunciation(token));
  return { kind, segments, reading, romaji, itemId, forms, grammarIds, gloss, startsPhrase };
}

/** The characters to write by hand. */
export function listGlyphs({ tokens }: Sentence): string[] {
  return Array.from(joinTokenTexts(tokens.filter(token => token.kind !== 'punctuation')));
}

export function listItemIds(tokens: ResolvedToken[]): string[] {
  const ids = tokens.flatMap(token => [...token.numeralIds, token.itemId, ...token.grammarIds]);
  return [...new Set(ids.filter(id => id !== null))];
}

/** Depends only on the ordinary spelling, so an id survives moved lines and edited English. */
export function hashTokens(ownerId: string, tokens: ResolvedToken[]): string {
  const text = `${ownerId}:${joinSpellings(tokens)}`;
  return createHash('sha256').update(text).digest('hex').slice(0, HASH_LENGTH);
}

export function renderSentence(
  source: SourceLocation,
  resolvedTokens: ResolvedToken[],
  english: string,
  { city, taughtIds, voice }: SentenceContext,
): Sentence {
  const tokens = resolvedTokens.map(token => renderToken(token, taughtIds));
  return {
    ...deriveSentenceText({ tokens, isSpaced: city.isSpaced }),
    en: english,
    audio: requestSpeech(source, resolvedTokens, city, voice),
    tokens,
    itemIds: listItemIds(resolvedTokens),
    isSpaced: city.isSpaced,
  };
}
