/** The conjugation chains that each part of speech takes. */
import type { ConjugationForm, PartOfSpeech } from '../../data/types';

const PREDICATE_FORMS: ConjugationForm[] = [
  'negative',
  'past',
  'past-negative',
  'polite',
  'polite-negative',
  'polite-past',
  'polite-past-negative',
  'te',
  'tara',
  'tari',
  'nakereba',
];

const VERB_ONLY_FORMS: ConjugationForm[] = [
  'polite-volitional',
  'tai',
  'nagara',
  'progressive',
  'potential',
  'volitional',
];

const FORMS_AFTER_NEGATIVE: ConjugationForm[] = ['te', 'tara', 'adverbial'];

function buildChains(
  prefix: ConjugationForm[],
  finalForms: ConjugationForm[],
): ConjugationForm[][] {
  return finalForms.map(form => [...prefix, form]);
}

function buildPredicateChains(extraForms: ConjugationForm[]): ConjugationForm[][] {
  return [
    ...buildChains([], ['dictionary', ...PREDICATE_FORMS, ...extraForms]),
    ...buildChains(['negative'], FORMS_AFTER_NEGATIVE),
  ];
}

/**
 * Lists chains shortest first; no two give the same text. They are well formed for the class, but
 * not idiomatic for each of its words (ある has no potential), so use them to recognize text.
 */
export function listFormChains(partOfSpeech: PartOfSpeech): ConjugationForm[][] {
  switch (partOfSpeech) {
    case 'godan-verb':
    case 'ichidan-verb':
    case 'suru-verb':
    case 'kuru-verb':
      return [
        ...buildPredicateChains(['stem', ...VERB_ONLY_FORMS]),
        ...buildChains(['negative'], ['polite', 'polite-past']),
        ...buildChains(['potential'], PREDICATE_FORMS),
        ...buildChains(['progressive'], PREDICATE_FORMS),
        ...buildChains(['tai'], [...PREDICATE_FORMS, 'adverbial']),
        ...buildChains(['potential', 'negative'], FORMS_AFTER_NEGATIVE),
      ];
    case 'i-adjective':
      return buildPredicateChains(['adverbial', 'stem']);
    case 'na-adjective':
      return buildPredicateChains(['adverbial', 'attributive']);
    default:
      return [];
  }
}
