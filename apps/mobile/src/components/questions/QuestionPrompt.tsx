/** What a question shows above its answer: the instruction, and a word, line, picture or clip. */
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { joinSegmentTexts } from '../../data/segments';
import type { JapaneseText, Question } from '../../game/questions/types';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../i18n/useTranslation';
import { JAPANESE_FONT_SIZES, SIZES } from '../../theme/tokens';
import { JapaneseSentence } from '../japanese/JapaneseSentence';
import { useEnglishText } from '../japanese/useEnglishText';
import type { JapaneseSize } from '../JapaneseLabel';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';
import { WordPicture } from '../WordPicture';
import { QuestionText } from './QuestionText';

const HORIZONTAL_PADDING = 48;
const PICTURE_SIZES = { compact: 96, regular: 152 };
const MAX_TEXT_SIZES = {
  regular: { open: 'giant', crowded: 'huge' },
  compact: { open: 'huge', crowded: 'large' },
} as const;
const TEXT_SIZES: JapaneseSize[] = ['giant', 'huge', 'large', 'medium'];

/** The largest size, up to `maxSize`, at which the text fits in one row. */
function getTextSize(
  { segments }: JapaneseText,
  maxSize: JapaneseSize,
  width: number,
): JapaneseSize {
  const { length } = joinSegmentTexts(segments);
  const sizes = TEXT_SIZES.slice(TEXT_SIZES.indexOf(maxSize));
  return sizes.find(size => JAPANESE_FONT_SIZES[size] * length <= width) ?? 'small';
}

function useInstruction({ type, item, prompt }: Question): string {
  const { t } = useTranslation(['questions', 'japanese']);
  // Asked only for "the negative", a player could rightly give the polite one.
  if (prompt.form === 'negative' || prompt.form === 'past-negative') {
    return t('instructions.grammar-conjugation', { form: t(`plainForms.${prompt.form}`) });
  }
  if (prompt.form) {
    return t('instructions.grammar-conjugation', { form: t(`japanese:forms.${prompt.form}`) });
  }
  if (type === 'word-typing' && !prompt.japanese) {
    return t('typeFromMeaning');
  }
  return t(`instructions.${type}`, { script: item.kind === 'kana' ? item.script : item.kind });
}

interface QuestionPromptProps {
  question: Question;
  isAnswered: boolean;
}

export function QuestionPrompt({ question, isAnswered }: QuestionPromptProps): ReactElement {
  const { japanese, gap, sound, readings, picture, clip } = question.prompt;
  const instruction = useInstruction(question);
  const english = useEnglishText({ en: question.prompt.english ?? '' });
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const textWidth = (Math.min(width, SIZES.content) - HORIZONTAL_PADDING) / fontScale;
  // The keyboard or the paper takes about half of the screen.
  const isCrowded = question.format === 'typing' || question.format === 'writing';
  const maxTextSize =
    MAX_TEXT_SIZES[isCompact ? 'compact' : 'regular'][isCrowded ? 'crowded' : 'open'];
  const isEnglishMain = !japanese && !gap && !sound;
  const gapText =
    isAnswered && question.format === 'choice'
      ? question.choices[question.correctIndex].text
      : undefined;

  return (
    <View
      testID="question-prompt"
      className={`items-center ${isCompact || isCrowded ? 'gap-0.5' : 'gap-3'}`}
    >
      <Typography role="heading" variant="label" color="muted" className="text-center">
        {instruction}
      </Typography>
      {clip !== undefined && (
        <View className="flex-row items-center gap-3 py-2">
          <SpeakerButton path={clip} isLarge />
          <SpeakerButton path={clip} isSlow />
        </View>
      )}
      {picture && (
        <View accessible role="img" aria-label={picture.description} className="py-1">
          <WordPicture
            name={picture.name}
            size={PICTURE_SIZES[isCompact ? 'compact' : 'regular']}
          />
        </View>
      )}
      {japanese && (
        <QuestionText text={japanese} size={getTextSize(japanese, maxTextSize, textWidth)} />
      )}
      {gap && (
        <JapaneseSentence
          sentence={gap.sentence}
          gap={{ tokenIndex: gap.tokenIndex, text: gapText }}
          size={isCompact ? 'small' : 'medium'}
          isCentered
        />
      )}
      {sound !== undefined && (
        <Typography variant={isCompact ? 'title' : 'headline'}>{sound}</Typography>
      )}
      {english !== '' && (
        <Typography variant={isEnglishMain ? 'title' : 'body'} className="text-center">
          {english}
        </Typography>
      )}
      {readings !== undefined && <Typography color="muted">{readings}</Typography>}
    </View>
  );
}
