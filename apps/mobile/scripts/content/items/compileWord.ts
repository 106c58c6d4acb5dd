/** Compiles the dictionary entry of a word. */
import { JLPT_LEVELS, WORD_TAGS, type WordItem } from '../../../src/data/types';
import { NARRATOR_VOICE } from '../../voice/voices';
import type { WordEntry } from '../lexicon/types';
import { parseOption, splitList } from '../outline/nodes';
import { renderToken, requestSpeech, splitFurigana } from '../sentences/renderSentence';
import { createToken } from '../sentences/resolvedToken';
import { parseChunk } from '../sentences/splitSentence';
import { compileExamples, parsePicture, splitMeanings, type ItemContext } from './itemFields';

export function compileWord(word: WordEntry, context: ItemContext): WordItem {
  const { id, cityId, node, spelling, reading, partOfSpeech, flags } = word;
  const { city } = context;
  const { source } = node;
  const [meanings, tags, picture] = node.fields;
  const token = createToken(word, { isSpokenFromKana: parseChunk(node.keyword).isSpokenFromKana });
  const isUnlisted = flags.includes('unlisted');
  for (const form of [{ spelling, reading }, ...word.alternativeForms]) {
    city.dictionaryEntries.push({ cityId, ...form, partOfSpeech, isUnlisted, source });
  }
  return {
    id,
    kind: 'word',
    jp: spelling,
    reading,
    romaji: renderToken(token, city.initialTaughtIds).romaji,
    meanings: splitMeanings(meanings),
    tags: splitList(tags).map(tag => parseOption(node, 'tag', tag, WORD_TAGS)),
    jlptLevel: JLPT_LEVELS.find(level => flags.includes(level)) ?? context.defaultLevel,
    illustration: parsePicture(node, picture),
    exampleIds: compileExamples(word, context),
    lookAlikeIds: [],
    conjugation: null,
    cityId,
    audio: requestSpeech(source, [token], city, NARRATOR_VOICE),
    partOfSpeech,
    segments: splitFurigana(word),
    alternativeReadings: word.alternativeForms.map(form => form.reading),
  };
}
