/** Sets what the player answered beside what was right. */
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { Typography } from '../../../components/Typography';
import type { TilePuzzle } from '../../../data/types';
import { joinTokenTexts } from '../../../game/dialogue/spelling';
import { findPickedChoice } from '../../../game/questions/grading';
import { describeChoice, findConfusionTip } from '../../../game/questions/solution';
import { compareTexts, findClosestReading } from '../../../game/questions/textDifference';
import { convertTypedText } from '../../../game/questions/typedAnswers';
import type { Question, QuestionChoice, QuestionResponse } from '../../../game/questions/types';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { TextDifference } from './TextDifference';

const SIDES = {
  chosen: { icon: X, color: 'error' },
  typed: { icon: X, color: 'error' },
  expected: { icon: Check, color: 'accent' },
} as const;

/** Two sides share a row while their content fits half of it, and stack otherwise. */
function Side({ name, children }: { name: keyof typeof SIDES; children: ReactNode }): ReactElement {
  const { t } = useTranslation('review');
  const { icon, color } = SIDES[name];
  return (
    <View
      testID={`comparison-${name}`}
      className="min-w-[45%] max-w-full grow items-center gap-1 rounded-button border border-line p-2.5"
    >
      <View className="flex-row items-center gap-1">
        <Icon source={icon} size="small" color={color} />
        <Typography variant="label" color={color}>
          {t(`miss.${name}`)}
        </Typography>
      </View>
      {children}
    </View>
  );
}

function ChoiceDetail({ choice }: { choice: QuestionChoice }): ReactElement {
  const description = describeChoice(choice, useTable('items'));
  if (!description) {
    return <Typography variant="title">{choice.text}</Typography>;
  }
  const isGlyph = joinTokenTexts(description.tokens).length === 1;
  return (
    <>
      <JapaneseSentence
        sentence={description}
        size={isGlyph ? 'large' : 'small'}
        aids="all"
        isCentered
      />
      {description.en !== '' && (
        <Typography variant="note" className="max-w-28 text-center">
          {description.en}
        </Typography>
      )}
    </>
  );
}

function TileOrder({
  puzzle,
  order,
}: {
  puzzle: TilePuzzle;
  order: readonly number[];
}): ReactElement {
  const tokens = order.flatMap(tileIndex => puzzle.tiles[tileIndex]);
  return <JapaneseSentence sentence={{ tokens, isSpaced: true }} size="small" isCentered />;
}

interface AnswerComparisonProps {
  question: Question;
  response: QuestionResponse;
}

/** The player's answer, then the right one. Handwriting is compared on its own paper. */
function renderAnswers({ question, response }: AnswerComparisonProps): ReactElement[] {
  if (question.format === 'choice' && response.format === 'choice') {
    return [response.choiceIndex, question.correctIndex].map(choiceIndex => (
      <ChoiceDetail choice={question.choices[choiceIndex]} />
    ));
  }
  if (question.format === 'tiles' && response.format === 'tiles') {
    return [response.order, question.puzzle.acceptedOrders[0]].map(order => (
      <TileOrder puzzle={question.puzzle} order={order} />
    ));
  }
  if (question.format === 'typing' && response.format === 'typing') {
    const isRomaji = question.script === 'romaji';
    const typedText = convertTypedText(response.text, question.script);
    const { actualParts, expectedParts } = compareTexts(
      typedText,
      isRomaji ? question.item.romaji : findClosestReading(typedText, question.acceptedReadings),
    );
    return [actualParts, expectedParts].map(parts => (
      <TextDifference parts={parts} isRomaji={isRomaji} />
    ));
  }
  return [];
}

export function AnswerComparison({
  question,
  response,
}: AnswerComparisonProps): ReactElement | null {
  const [actual, expected] = renderAnswers({ question, response });
  if (!actual) {
    return null;
  }
  const tip = findConfusionTip(question.item, findPickedChoice(question, response));
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2.5">
        <Side name={response.format === 'typing' ? 'typed' : 'chosen'}>{actual}</Side>
        <Side name="expected">{expected}</Side>
      </View>
      {tip !== undefined && <Typography>{tip}</Typography>}
    </View>
  );
}
