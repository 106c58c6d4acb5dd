/** Conjugates verbs and adjectives. Cards, tooltips, questions and the content build all use it. */
import type { ConjugationForm, PartOfSpeech } from '../../data/types';
import { getVerbBases, removeEnding, type VerbClass } from './verbBases';
import type { WrittenForm } from './writtenForm';

type Word = WrittenForm & { partOfSpeech: PartOfSpeech };
type InflectionClass = VerbClass | 'i-adjective' | 'ii' | 'na-adjective' | 'invariable';
type FormTable = Partial<Record<ConjugationForm, string>>;

const HONORIFIC_VERBS = ['くださる', 'なさる', 'いらっしゃる', 'おっしゃる', 'ござる'];

/** Forms whose result conjugates again, with the class of that result. */
const DERIVED_CLASSES: Partial<Record<ConjugationForm, InflectionClass>> = {
  potential: 'ichidan',
  progressive: 'ichidan',
  tai: 'i-adjective',
  negative: 'i-adjective',
};

function classifyGodanVerb({ spelling, reading }: WrittenForm): VerbClass {
  if (/(行|^い|[てで]い)く$/.test(spelling)) {
    return 'iku';
  }
  if (reading.endsWith('ある')) {
    return 'aru';
  }
  return HONORIFIC_VERBS.includes(reading) ? 'honorific' : 'godan';
}

function classifyWord(word: Word): InflectionClass {
  switch (word.partOfSpeech) {
    case 'godan-verb':
      return classifyGodanVerb(word);
    case 'ichidan-verb':
      return 'ichidan';
    case 'suru-verb':
      return 'suru';
    case 'kuru-verb':
      return 'kuru';
    case 'i-adjective':
      // Compounds of いい (かっこいい) conjugate from よい; かわいい is not one.
      return word.reading.endsWith('いい') && !word.reading.endsWith('かわいい')
        ? 'ii'
        : 'i-adjective';
    case 'na-adjective':
      return 'na-adjective';
    default:
      return 'invariable';
  }
}

/** The plain forms that every class builds alike from its past and its negative. */
function buildPlainForms(past: string, negativeStem: string): FormTable {
  return {
    past,
    tara: `${past}ら`,
    tari: `${past}り`,
    negative: `${negativeStem}い`,
    'past-negative': `${negativeStem}かった`,
    nakereba: `${negativeStem}ければ`,
  };
}

function buildVerbForms(text: string, verbClass: VerbClass): FormTable {
  const bases = getVerbBases(text, verbClass);
  const { stem, te, politeStem = stem } = bases;
  const past = te.slice(0, -1) + (te.endsWith('で') ? 'だ' : 'た');
  return {
    ...buildPlainForms(past, bases.negativeStem),
    polite: `${politeStem}ます`,
    'polite-negative': `${politeStem}ません`,
    'polite-past': `${politeStem}ました`,
    'polite-past-negative': `${politeStem}ませんでした`,
    'polite-volitional': `${politeStem}ましょう`,
    stem,
    te,
    tai: `${stem}たい`,
    nagara: `${stem}ながら`,
    progressive: `${te}いる`,
    potential: bases.potential,
    volitional: bases.volitional,
  };
}

function buildIAdjectiveForms(text: string, stem: string): FormTable {
  return {
    ...buildPlainForms(`${stem}かった`, `${stem}くな`),
    polite: `${text}です`,
    'polite-negative': `${stem}くないです`,
    'polite-past': `${stem}かったです`,
    'polite-past-negative': `${stem}くなかったです`,
    stem,
    te: `${stem}くて`,
    adverbial: `${stem}く`,
  };
}

function buildNaAdjectiveForms(text: string): FormTable {
  return {
    ...buildPlainForms(`${text}だった`, `${text}じゃな`),
    polite: `${text}です`,
    'polite-negative': `${text}じゃないです`,
    'polite-past': `${text}でした`,
    'polite-past-negative': `${text}じゃなかったです`,
    te: `${text}で`,
    adverbial: `${text}に`,
    attributive: `${text}な`,
  };
}

function buildForms(text: string, inflectionClass: InflectionClass): FormTable {
  switch (inflectionClass) {
    case 'invariable':
      return {};
    case 'i-adjective':
      return buildIAdjectiveForms(text, removeEnding(text, 'い'));
    case 'ii':
      return buildIAdjectiveForms(text, removeEnding(text.replace(/いい$/, 'よい'), 'い'));
    case 'na-adjective':
      return buildNaAdjectiveForms(text);
    default:
      return buildVerbForms(text, inflectionClass);
  }
}

function applyForms(text: string, word: Word, forms: readonly ConjugationForm[]): string {
  let inflectionClass = classifyWord(word);
  let result = text;
  for (const form of forms.filter(candidate => candidate !== 'dictionary')) {
    const inflected = buildForms(result, inflectionClass)[form];
    if (inflected === undefined) {
      throw new Error(`The ${word.partOfSpeech} "${word.spelling}" has no form ${forms.join('+')}`);
    }
    result = inflected;
    inflectionClass = DERIVED_CLASSES[form] ?? 'invariable';
  }
  return result;
}

/**
 * Applies `forms` in order to the dictionary form `word`, and throws on an invalid chain.
 * A suru-verb is spelled with its する, and a na-adjective without な or だ.
 */
export function conjugate(word: Word, forms: readonly ConjugationForm[]): WrittenForm {
  return {
    spelling: applyForms(word.spelling, word, forms),
    reading: applyForms(word.reading, word, forms),
  };
}
