/** Properties of every type of question on every item, for players at three stages of the story. */
import { playStory } from '../../dev/playStory';
import { createSeededRandom } from '../../scripts/seededRandom';
import { listItems } from '../../src/data/items';
import { getConversation, getLine } from '../../src/data/story';
import type { Item } from '../../src/data/types';
import { getTokenText } from '../../src/game/dialogue/spelling';
import { toRomaji } from '../../src/game/language';
import { buildBasicQuestion, buildQuestion } from '../../src/game/questions/buildQuestion';
import { isCorrectResponse } from '../../src/game/questions/grading';
import { hasCollectedGlyphs } from '../../src/game/questions/knowledge';
import { SKILLS_BY_QUESTION_TYPE, type QuestionType } from '../../src/game/questions/questionTypes';
import { getSolution } from '../../src/game/questions/solution';
import type { ChoiceQuestion, Question, QuestionContext } from '../../src/game/questions/types';
import { collectItems } from '../../src/store/collection';
import { readQuestionContext } from '../../src/store/questionContext';
import { createTestSave } from '../support/testSave';

const QUESTION_TYPES = Object.keys(SKILLS_BY_QUESTION_TYPE) as QuestionType[];

const SEED = 5;
const ITEMS_BY_ID = new Map(listItems().map(item => [item.id, item]));

function createContexts(): QuestionContext[] {
  const { save } = createTestSave();
  const random = createSeededRandom(SEED);
  const atStart = readQuestionContext(save, random);
  playStory(save, { until: { cityId: 'odawara' } });
  const afterTokyo = readQuestionContext(save, random);
  playStory(save, { seed: SEED });
  collectItems(save, [...ITEMS_BY_ID.keys()]);
  return [atStart, afterTokyo, readQuestionContext(save, random)];
}

const contexts = createContexts();
const samples = contexts.flatMap(context =>
  listItems()
    .flatMap(item => QUESTION_TYPES.flatMap(type => buildQuestion(item, [type], context) ?? []))
    .map(question => ({ question, context })),
);

/** Describes each question for which `holds` is false. */
function listViolations(holds: (question: Question, context: QuestionContext) => boolean) {
  return samples
    .filter(({ question, context }) => !holds(question, context))
    .map(({ question }) => {
      const texts = question.format === 'choice' ? question.choices.map(({ text }) => text) : [];
      return `${question.type} ${question.item.id}: ${texts.join(' | ')}`;
    });
}

function listChoiceViolations(
  holds: (question: ChoiceQuestion, context: QuestionContext) => boolean,
) {
  return listViolations(
    (question, context) => question.format !== 'choice' || holds(question, context),
  );
}

function listWrongChoices({ choices, correctIndex }: ChoiceQuestion) {
  return choices.filter((_, index) => index !== correctIndex);
}

function listWrongItems(question: ChoiceQuestion): Item[] {
  return listWrongChoices(question).flatMap(({ itemId }) => ITEMS_BY_ID.get(itemId ?? '') ?? []);
}

function listBareMeanings({ meanings }: Item): string[] {
  return meanings.map(meaning => meaning.replace(/ \(.*\)/, '').toLowerCase());
}

test('the samples include every question type', () => {
  expect(new Set(samples.map(({ question }) => question.type))).toEqual(new Set(QUESTION_TYPES));
});

test('every item has a basic question with four choices, whatever is collected', () => {
  const choiceCounts = listItems().map(
    item => buildBasicQuestion(item, contexts[0]).choices.length,
  );
  expect(new Set(choiceCounts)).toEqual(new Set([4]));
});

test('there are four different choices, or three in an authored drill', () => {
  const violations = listChoiceViolations(({ type, choices }) => {
    const count = new Set(choices.map(({ text }) => text)).size;
    return count === choices.length && (count === 4 || (type === 'grammar-gap' && count === 3));
  });
  expect(violations).toEqual([]);
});

test('the one choice that is graded right is the one that stands for the item', () => {
  const violations = listChoiceViolations(question => {
    const [right, ...others] = question.choices.filter((_, choiceIndex) =>
      isCorrectResponse(question, { format: 'choice', choiceIndex }),
    );
    return others.length === 0 && [question.item.id, null].includes(right.itemId);
  });
  expect(violations).toEqual([]);
});

test('no wrong choice shares a meaning with the item', () => {
  const violations = listChoiceViolations(question =>
    listWrongItems(question)
      .flatMap(listBareMeanings)
      .every(meaning => !listBareMeanings(question.item).includes(meaning)),
  );
  expect(violations).toEqual([]);
});

test('no wrong word or kana is spelled or pronounced like the item', () => {
  const violations = listChoiceViolations(question =>
    listWrongItems(question).every(
      ({ kind, jp, romaji }) =>
        jp !== question.item.jp && (kind === 'kanji' || romaji !== question.item.romaji),
    ),
  );
  expect(violations).toEqual([]);
});

test('exactly one offered reading is a reading of the word that is shown', () => {
  const violations = listChoiceViolations(({ type, item, word = item, choices, correctIndex }) => {
    if (!type.endsWith('-reading')) {
      return true;
    }
    const sounds = listItems()
      .filter(other => other.kind === 'word' && other.jp === word.jp)
      .flatMap(other => [other.romaji, toRomaji(other.reading)]);
    const matches = choices.filter(({ text, japanese }) =>
      japanese ? sounds.includes(toRomaji(text)) : text === word.romaji,
    );
    return matches.length === 1 && matches[0] === choices[correctIndex];
  });
  expect(violations).toEqual([]);
});

test('a reading question has no furigana, romaji or clip', () => {
  const violations = listViolations(
    ({ type, prompt: { japanese, sound, clip } }) =>
      SKILLS_BY_QUESTION_TYPE[type] !== 'reading' ||
      !(sound || clip || japanese?.romaji || japanese?.segments.some(({ reading }) => reading)),
  );
  expect(violations).toEqual([]);
});

test('a listening question shows nothing but its clip', () => {
  const violations = listViolations(
    ({ prompt }) => !prompt.clip || Object.keys(prompt).length === 1,
  );
  expect(violations).toEqual([]);
});

test('a character to write, or a word to type, is not in the English of its prompt', () => {
  const violations = listViolations(
    ({ format, item, prompt: { english = '' } }) =>
      (format !== 'writing' && format !== 'typing') ||
      !(english.includes(item.jp) || english.includes(item.reading)),
  );
  expect(violations).toEqual([]);
});

test('all choices carry romaji, or none does', () => {
  const violations = listChoiceViolations(
    ({ choices }) => new Set(choices.map(({ japanese }) => Boolean(japanese?.romaji))).size === 1,
  );
  expect(violations).toEqual([]);
});

test('the word in a gap is nowhere else in its line', () => {
  const violations = listChoiceViolations(({ type, prompt: { gap }, choices, correctIndex }) => {
    const shownTokens = gap?.sentence.tokens.filter((_, index) => index !== gap.tokenIndex) ?? [];
    return (
      type !== 'word-gap' || !shownTokens.map(getTokenText).includes(choices[correctIndex].text)
    );
  });
  expect(violations).toEqual([]);
});

test('a gap-fill shows the English, and no wrong word appears in it', () => {
  const violations = listChoiceViolations(question => {
    const { sentence, prompt } = question;
    const englishWords = prompt.english?.toLowerCase().split(/\W+/) ?? [];
    const wrongMeanings = listWrongItems(question).flatMap(listBareMeanings);
    return (
      !sentence ||
      (prompt.english === sentence.en &&
        wrongMeanings.every(meaning => !englishWords.includes(meaning.replace(/^to /, ''))))
    );
  });
  expect(violations).toEqual([]);
});

test('a word is blanked only in a line of a finished conversation', () => {
  const metLines = new Map(
    contexts.map(context => {
      const lineIds = [...context.finishedConversationIds].flatMap(
        id => getConversation(id).lineIds,
      );
      return [context, new Set<unknown>(lineIds.map(getLine))];
    }),
  );
  const violations = listChoiceViolations(
    ({ type, sentence }, context) =>
      type !== 'word-gap' || metLines.get(context)?.has(sentence) === true,
  );
  expect(violations).toEqual([]);
});

test('a word in kana that the player lacks carries romaji', () => {
  const violations = listViolations((question, context) => {
    const choices = question.format === 'choice' ? question.choices : [];
    const texts = [question.prompt, ...choices].flatMap(({ japanese }) => japanese ?? []);
    return (
      question.item.kind === 'kana' ||
      texts.every(
        ({ segments, romaji }) =>
          romaji !== '' || segments.every(({ text }) => hasCollectedGlyphs('kana', text, context)),
      )
    );
  });
  expect(violations).toEqual([]);
});

test('a typed question accepts its own answer, in kana and in romaji', () => {
  const violations = listViolations(question => {
    const [reading] = question.format === 'typing' ? question.acceptedReadings : [];
    return (
      reading === undefined ||
      [reading, toRomaji(reading)].every(text =>
        isCorrectResponse(question, { format: 'typing', text }),
      )
    );
  });
  expect(violations).toEqual([]);
});

test('every question has a solution to show', () => {
  const violations = listViolations(
    (question, { progress }) => getSolution(question, progress).tokens.length > 0,
  );
  expect(violations).toEqual([]);
});
