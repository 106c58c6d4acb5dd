/** Parses the headwords of a city: everything that a sentence or a lesson can refer to. */
import { getGlyphItemId } from '../../../src/data/itemIds';
import {
  CONJUGATION_FORMS,
  PARTS_OF_SPEECH,
  type ConjugationForm,
  type PartOfSpeech,
} from '../../../src/data/types';
import { conjugate, listFormChains } from '../../../src/game/language';
import { checkKey, listChildren, parseOption, splitGlyphs, splitList } from '../outline/nodes';
import { reportError, type OutlineNode } from '../outline/parseOutline';
import { parseChunk, parseWrittenForm } from '../sentences/splitSentence';
import type { CitySource } from '../sources';
import { isBound, listFormSteps, VERB_PARTS_OF_SPEECH } from './forms';
import type { CityLexicon, GrammarEntry, Lexeme, WordEntry } from './types';

const WORD_FLAGS = ['unlisted', 'optional', 'N5', 'N4'];

function parseWord(node: OutlineNode, cityId: string): WordEntry {
  const [partOfSpeech, ...flags] = node.args;
  const form = parseWrittenForm(node, node.keyword.replace(/[～〜]/g, ''));
  const key = parseChunk(node.keyword).selector ?? (isBound(partOfSpeech) ? partOfSpeech : null);
  if (key !== null) {
    checkKey(node, key);
  }
  return {
    id: key === null ? `word:${form.spelling}` : `word:${form.spelling}-${key}`,
    cityId,
    node,
    ...form,
    key,
    partOfSpeech: parseOption(node, 'part of speech', partOfSpeech, PARTS_OF_SPEECH),
    flags: flags.map(flag => parseOption(node, 'flag', flag, WORD_FLAGS)),
    alternativeForms: listChildren(node, 'also').map(child =>
      parseWrittenForm(child, child.fields[0]),
    ),
  };
}

function parseGrammar(node: OutlineNode, cityId: string): GrammarEntry {
  const [key] = node.args;
  checkKey(node, key);
  const taughtForms = listChildren(node, 'forms').flatMap(child => {
    const partsOfSpeech = splitList(child.fields[1]).flatMap(name =>
      name === 'verb'
        ? VERB_PARTS_OF_SPEECH
        : parseOption(child, 'part of speech', name, PARTS_OF_SPEECH),
    );
    const commonForms = CONJUGATION_FORMS.filter(form =>
      partsOfSpeech.every(name => listFormChains(name).some(([first]) => first === form)),
    );
    return splitList(child.fields[0]).map(name => ({
      form: parseOption(child, 'form', name, commonForms),
      partsOfSpeech,
    }));
  });
  return { id: `grammar:${key}`, cityId, node, key, taughtForms };
}

/** です after an adjective is a token of its own, and a bare adjective stem is never a word. */
function isSingleToken(partOfSpeech: PartOfSpeech, forms: ConjugationForm[]): boolean {
  return listFormSteps(partOfSpeech, forms).every(
    step => !step.partOfSpeech.endsWith('adjective') || !/^(polite|stem)/.test(step.form),
  );
}

function listWordLexemes(word: WordEntry): Lexeme[] {
  const { partOfSpeech } = word;
  const chains = listFormChains(partOfSpeech).filter(
    forms =>
      forms.length > 0 && !forms.includes('dictionary') && isSingleToken(partOfSpeech, forms),
  );
  try {
    return [word, ...word.alternativeForms].flatMap(({ spelling, reading }) =>
      [[], ...chains].map(forms => ({
        ...conjugate({ spelling, reading, partOfSpeech }, forms),
        kind: 'word',
        word,
        forms,
        gloss: null,
      })),
    );
  } catch (error) {
    reportError(word.node, `"${word.spelling}" does not conjugate as ${partOfSpeech}. ${error}`);
    return [];
  }
}

export function parseNames(root: OutlineNode): Lexeme[] {
  return root.children.map(node => ({
    ...parseWrittenForm(node, node.fields[0]),
    kind: node.keyword === 'name' ? 'name' : 'filler',
    word: null,
    forms: [],
    gloss: node.fields[1],
  }));
}

export function parseLexicon(source: CitySource): CityLexicon {
  const cityId = source.id;
  const words = source.words.children.map(node => parseWord(node, cityId));
  return {
    cityId,
    kana: listChildren(source.node, 'kana').flatMap(node =>
      splitGlyphs(node.fields[0]).map(glyph => ({
        id: getGlyphItemId('kana', glyph),
        cityId,
        node,
        glyph,
      })),
    ),
    kanji: source.kanji.children.map(node => ({
      id: getGlyphItemId('kanji', node.keyword),
      cityId,
      node,
      glyph: node.keyword,
    })),
    words,
    grammar: source.grammar.children.map(node => parseGrammar(node, cityId)),
    lexemes: [...words.flatMap(listWordLexemes), ...parseNames(source.names)],
  };
}
