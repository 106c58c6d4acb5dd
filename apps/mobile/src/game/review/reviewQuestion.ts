/** Chooses the type of a review card: recognition in the low boxes, recall in the high ones. */
import type { Item, ItemKind } from '../../data/types';
import { buildBasicQuestion, buildQuestion } from '../questions/buildQuestion';
import { SKILLS_BY_QUESTION_TYPE, type QuestionType } from '../questions/questionTypes';
import type { Question, QuestionContext } from '../questions/types';
import { MAX_BOX } from './schedule';

/** A kana or kanji leaves this box upwards only by being written from memory. */
const WRITING_BOX = MAX_BOX - 1;
const WRITING_TYPES: readonly string[] = ['kana-writing', 'kanji-writing'] satisfies QuestionType[];

const TYPES_BY_KIND: Record<ItemKind, { type: QuestionType; minBox: number; maxBox: number }[]> = {
  kana: [
    { type: 'kana-sound', minBox: 0, maxBox: 1 },
    { type: 'kana-listening', minBox: 0, maxBox: 2 },
    { type: 'kana-spelling', minBox: 0, maxBox: 3 },
    { type: 'kana-typing', minBox: 2, maxBox: 5 },
    { type: 'kana-writing', minBox: 3, maxBox: 5 },
  ],
  word: [
    { type: 'word-meaning', minBox: 0, maxBox: 1 },
    { type: 'word-picture', minBox: 0, maxBox: 2 },
    { type: 'word-listening', minBox: 1, maxBox: 2 },
    { type: 'word-reading', minBox: 2, maxBox: 2 },
    { type: 'word-gap', minBox: 3, maxBox: 5 },
    { type: 'word-typing', minBox: 3, maxBox: 5 },
  ],
  kanji: [
    { type: 'kanji-meaning', minBox: 0, maxBox: 1 },
    { type: 'kanji-look-alike', minBox: 1, maxBox: 2 },
    { type: 'kanji-reading', minBox: 1, maxBox: 3 },
    { type: 'kanji-typing', minBox: 3, maxBox: 5 },
    { type: 'kanji-writing', minBox: 3, maxBox: 5 },
  ],
  grammar: [
    { type: 'grammar-gap', minBox: 0, maxBox: 2 },
    { type: 'grammar-tiles', minBox: 2, maxBox: 5 },
    { type: 'grammar-conjugation', minBox: 3, maxBox: 5 },
  ],
};

export interface Capabilities {
  canListen: boolean;
  canWrite: boolean;
}

function isTypeAllowed(type: QuestionType, { canListen, canWrite }: Capabilities): boolean {
  return (
    (canListen || SKILLS_BY_QUESTION_TYPE[type] !== 'listening') &&
    (canWrite || !WRITING_TYPES.includes(type))
  );
}

/** The highest box that a right answer of `questionType` can raise an item of `kind` to. */
export function getBoxLimit(
  kind: ItemKind | undefined,
  questionType: string,
  isWritingEnabled: boolean,
): number {
  const needsWriting = isWritingEnabled && (kind === 'kana' || kind === 'kanji');
  return needsWriting && !WRITING_TYPES.includes(questionType) ? WRITING_BOX : MAX_BOX;
}

/**
 * The types that suit the item's box come first, in a random order that is weighted towards the
 * skills missed. The others follow as fallbacks, nearest box first.
 */
function rankTypes(item: Item, box: number, context: QuestionContext): QuestionType[] {
  const skillWeights = context.mistakes.get(item.id)?.skillWeights ?? {};
  return TYPES_BY_KIND[item.kind]
    .map(({ type, minBox, maxBox }) => {
      const weight = 1 + (skillWeights[SKILLS_BY_QUESTION_TYPE[type]] ?? 0);
      const boxDistance = Math.max(minBox - box, box - maxBox, 0);
      // Efraimidis–Spirakis: a type has the largest key with a probability in proportion to weight.
      return { type, boxDistance, sortKey: context.random() ** (1 / weight) };
    })
    .sort(
      (first, second) => first.boxDistance - second.boxDistance || second.sortKey - first.sortKey,
    )
    .map(({ type }) => type);
}

/** `preferredTypes` are tried before those that suit the box. */
export function buildReviewQuestion(
  item: Item,
  context: QuestionContext,
  capabilities: Capabilities,
  preferredTypes: readonly QuestionType[] = [],
): Question {
  const box = context.progress.get(item.id)?.box ?? 0;
  const rankedTypes = rankTypes(item, box, context);
  const requiredTypes =
    box === WRITING_BOX ? rankedTypes.filter(type => WRITING_TYPES.includes(type)) : [];
  const types = [...preferredTypes, ...requiredTypes, ...rankedTypes].filter(type =>
    isTypeAllowed(type, capabilities),
  );
  return buildQuestion(item, types, context) ?? buildBasicQuestion(item, context);
}
