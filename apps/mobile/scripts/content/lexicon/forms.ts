/** Relates the conjugations of a word to the grammar points that teach them. */
import { PARTS_OF_SPEECH, type ConjugationForm, type PartOfSpeech } from '../../../src/data/types';
import type { GrammarEntry, Vocabulary } from './types';

/** One conjugation, with the word class that it is applied to. */
export interface FormStep {
  form: ConjugationForm;
  partOfSpeech: PartOfSpeech;
}

export const VERB_PARTS_OF_SPEECH = PARTS_OF_SPEECH.filter(name => name.endsWith('-verb'));

/** A bound word attaches to the word before it. */
export function isBound(partOfSpeech: string | undefined): boolean {
  return partOfSpeech === 'counter' || partOfSpeech === 'suffix';
}

function getDerivedPartOfSpeech(form: ConjugationForm): PartOfSpeech {
  return form === 'potential' || form === 'progressive' ? 'ichidan-verb' : 'i-adjective';
}

/** An unconjugated verb has one step, because the plain form is grammar that must be taught. */
export function listFormSteps(partOfSpeech: PartOfSpeech, forms: ConjugationForm[]): FormStep[] {
  if (forms.length === 0 && VERB_PARTS_OF_SPEECH.includes(partOfSpeech)) {
    return [{ form: 'dictionary', partOfSpeech }];
  }
  return forms.map((form, index) => ({
    form,
    partOfSpeech: index === 0 ? partOfSpeech : getDerivedPartOfSpeech(forms[index - 1]),
  }));
}

export function findFormGrammar(vocabulary: Vocabulary, step: FormStep): GrammarEntry | undefined {
  return [...vocabulary.grammarByKey.values()].find(grammar =>
    grammar.taughtForms.some(
      ({ form, partsOfSpeech }) => form === step.form && partsOfSpeech.includes(step.partOfSpeech),
    ),
  );
}
