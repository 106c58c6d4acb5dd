/** Real words to read. The player guesses one; a tap speaks it, reveals it and adds the next. */
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { WordRow } from '../../../components/glyph/WordRow';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { useFittedSize } from '../../../components/japanese/useFittedSize';
import type { Sentence } from '../../../data/types';
import { createSentenceSample } from '../../../game/writing/sampleWords';
import { useAudio } from '../../../hooks/useAudio';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useTranslation } from '../../../i18n/useTranslation';
import type { StepProps } from '../useLessonFlow';
import { StepLayout } from './StepLayout';

/** The card's side padding and border. */
const CARD_INSET = 26;

export function ReadingStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation(['lesson', 'common']);
  const audio = useAudio();
  const [revealedCount, setRevealedCount] = useState(0);
  const { readingWords } = flow.lesson;
  const hiddenWord = readingWords.at(revealedCount);
  const wordSize = useFittedSize('giant', hiddenWord?.jp.length ?? 1, CARD_INSET);
  useDoubleTapGuard(revealedCount);

  function revealWord(word: Sentence): void {
    audio.playClip(word.audio);
    setRevealedCount(revealedCount + 1);
  }

  const action = hiddenWord ? (
    <Button
      testID="lesson-reveal"
      label={t('reading.reveal')}
      icon={Volume2}
      onPress={() => revealWord(hiddenWord)}
    />
  ) : (
    <Button testID="lesson-next" label={t('common:continue')} onPress={flow.advanceStep} />
  );
  return (
    <StepLayout
      isScrolledToEnd
      title={t('reading.title')}
      message={t('reading.message')}
      actions={action}
    >
      <View aria-live="polite">
        {readingWords.slice(0, revealedCount).map(word => (
          <WordRow key={word.audio} word={createSentenceSample(word)} />
        ))}
      </View>
      {hiddenWord && (
        <View
          testID="reading-word"
          className="max-h-72 grow justify-center rounded-card border border-paper-line bg-paper px-3 py-6"
        >
          <JapaneseSentence
            key={revealedCount}
            sentence={hiddenWord}
            size={wordSize}
            aids="none"
            isCentered
          />
        </View>
      )}
    </StepLayout>
  );
}
