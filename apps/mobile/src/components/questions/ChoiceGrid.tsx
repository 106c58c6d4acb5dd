/** The choices of a question, all at one type size: two by two if they are short, else a list. */
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ChoiceBody, QuestionChoice, QuestionResponse } from '../../game/questions/types';
import { useIsCompact } from '../../hooks/useIsCompact';
import { JAPANESE_FONT_SIZES, MAX_FONT_SCALE, SIZES, TEXT_STYLES } from '../../theme/tokens';
import { ChoiceButton, type ChoiceState } from '../ChoiceButton';
import { Deferred } from '../Deferred';
import type { JapaneseSize } from '../JapaneseLabel';
import { Typography } from '../Typography';
import { QuestionText } from './QuestionText';

/** The screen's margin, half the gap, and a button's border and padding. */
const CELL_INSET = 54;
const JAPANESE_SIZES: JapaneseSize[] = ['large', 'medium', 'small'];
/** The mean width of a Latin letter, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.56;
const MAX_SYLLABLE_LENGTH = 3;

interface GridLayout {
  isTwoColumns: boolean;
  japaneseSize: JapaneseSize;
  textVariant: 'title' | 'strong';
}

function getMaxLength(texts: readonly string[]): number {
  return Math.max(...texts.map(text => text.length));
}

/** `cellWidth` is the room for text in a two-column grid, at a font scale of 1. */
function getGridLayout(choices: readonly QuestionChoice[], cellWidth: number): GridLayout {
  const texts = choices.map(choice => choice.text);
  const maxLength = getMaxLength(texts);
  const textVariant = maxLength <= MAX_SYLLABLE_LENGTH ? 'title' : 'strong';
  if (choices[0].japanese) {
    const sizes = maxLength === 1 ? JAPANESE_SIZES : JAPANESE_SIZES.slice(1);
    const size = sizes.find(name => JAPANESE_FONT_SIZES[name] * maxLength <= cellWidth);
    return { isTwoColumns: size !== undefined, japaneseSize: size ?? 'small', textVariant };
  }
  const lettersPerRow = cellWidth / (TEXT_STYLES.strong.fontSize * LETTER_WIDTH_RATIO);
  const maxWordLength = getMaxLength(texts.flatMap(text => text.split(' ')));
  const isTwoColumns = maxWordLength <= lettersPerRow && maxLength <= lettersPerRow * 2;
  return { isTwoColumns, japaneseSize: 'small', textVariant };
}

interface ChoiceGridProps {
  question: ChoiceBody;
  /** Null while the question is open. */
  response: QuestionResponse | null;
  onRespond(response: QuestionResponse): void;
}

export function ChoiceGrid({ question, response, onRespond }: ChoiceGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const cellWidth =
    (Math.min(width, SIZES.content) / 2 - CELL_INSET) / Math.min(fontScale, MAX_FONT_SCALE);
  const { isTwoColumns, japaneseSize, textVariant } = getGridLayout(question.choices, cellWidth);
  const cellHeight = isCompact ? 'min-h-16' : 'min-h-24';

  function getState(choiceIndex: number): ChoiceState {
    if (!response) {
      return 'open';
    }
    if (choiceIndex === question.correctIndex) {
      return 'correct';
    }
    const isPicked = response.format === 'choice' && response.choiceIndex === choiceIndex;
    return isPicked ? 'wrong' : 'inactive';
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {question.choices.map(({ text, japanese }, choiceIndex) => {
        const state = getState(choiceIndex);
        const color = state === 'inactive' ? 'muted' : 'ink';
        return (
          <View
            key={choiceIndex}
            testID={choiceIndex === question.correctIndex ? 'correct-choice' : 'wrong-choice'}
            className={isTwoColumns ? `grow basis-2/5 ${cellHeight}` : 'w-full'}
          >
            <ChoiceButton
              label={text}
              state={state}
              className="grow"
              onPress={() => onRespond({ format: 'choice', choiceIndex })}
            >
              {/* The marks show first, and the other choices fade a frame later. */}
              <Deferred key={text} phase="update">
                {japanese ? (
                  <QuestionText text={japanese} size={japaneseSize} color={color} />
                ) : (
                  <Typography variant={textVariant} color={color} className="text-center">
                    {text}
                  </Typography>
                )}
              </Deferred>
            </ChoiceButton>
          </View>
        );
      })}
    </View>
  );
}
