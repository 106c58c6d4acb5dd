/** One word of a word set: its picture, sound and meaning over the boxes and the canvas. */
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SpokenPrompt } from '../../../components/glyph/SpokenPrompt';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TopBar } from '../../../components/TopBar';
import { WordWriting } from '../../../components/writing/WordWriting';
import { GUIDE_LEVELS, type WritingLevel } from '../../../game/writing/progress';
import { getSampleText, type SampleWord } from '../../../game/writing/sampleWords';
import { useAudio } from '../../../hooks/useAudio';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';

const WRITING_LEVELS = GUIDE_LEVELS.filter(level => level !== 'watch');

interface WordExerciseProps {
  word: SampleWord;
  /** Starts at 1. */
  wordNumber: number;
  wordCount: number;
  initialLevel: WritingLevel;
  onLevelChosen(level: WritingLevel): void;
  onNext(): void;
}

export function WordExercise({
  word,
  wordNumber,
  wordCount,
  initialLevel,
  onLevelChosen,
  onNext,
}: WordExerciseProps): ReactElement {
  const { t } = useTranslation(['writingHub', 'writing', 'common']);
  const audio = useAudio();
  const isCompact = useIsCompact();
  const [level, setLevel] = useState(initialLevel);
  const [isWritten, setIsWritten] = useState(false);

  function chooseLevel(newLevel: WritingLevel): void {
    if (newLevel !== level) {
      setIsWritten(false);
    }
    setLevel(newLevel);
    onLevelChosen(newLevel);
  }

  function finishWord(): void {
    audio.playSound('correct');
    setIsWritten(true);
  }

  const prompt = (
    <SpokenPrompt
      title={word.romaji}
      detail={word.meaning}
      clipPath={word.audio}
      illustration={isCompact ? null : word.illustration}
      isCompact={isCompact}
    />
  );
  const header = (
    <TopBar
      leading="back"
      title={isCompact ? undefined : t('words.position', { number: wordNumber, total: wordCount })}
      trailing={
        <IconButton icon={SkipForward} label={t('words.skip')} color="muted" onPress={onNext} />
      }
    >
      {isCompact && prompt}
    </TopBar>
  );
  const nextLabel = wordNumber < wordCount ? t('words.next') : t('common:done');
  return (
    <Screen
      layout="fixed"
      header={header}
      footer={isWritten && <Button label={nextLabel} onPress={onNext} />}
    >
      {!isCompact && prompt}
      <View className="px-5 pb-2">
        <SegmentedControl
          options={WRITING_LEVELS.map(value => ({ value, label: t(`writing:levels.${value}`) }))}
          value={level}
          onChange={chooseLevel}
        />
      </View>
      <WordWriting key={level} text={getSampleText(word)} level={level} onComplete={finishWord} />
    </Screen>
  );
}
