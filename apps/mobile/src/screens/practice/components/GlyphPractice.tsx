/** One character of a practice round: its prompt, the choice of level and the exercise. */
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import { GlyphPrompt } from '../../../components/writing/GlyphPrompt';
import { WritingExercise } from '../../../components/writing/WritingExercise';
import {
  getHarderLevel,
  GUIDE_LEVELS,
  isFlawless,
  type GuideLevel,
  type WritingAttempt,
  type WritingLevel,
} from '../../../game/writing/progress';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useTranslation } from '../../../i18n/useTranslation';

interface GlyphPracticeProps {
  glyph: string;
  title?: string;
  /** Absent when the character is not part of a set. */
  position?: { index: number; count: number };
  initialLevel: GuideLevel;
  onLevelChosen(level: WritingLevel): void;
  onAttempt(attempt: WritingAttempt): void;
  onNext(): void;
}

export function GlyphPractice({
  glyph,
  title,
  position,
  initialLevel,
  onLevelChosen,
  onAttempt,
  onNext,
}: GlyphPracticeProps): ReactElement {
  const { t } = useTranslation(['writing', 'common']);
  const isCompact = useIsCompact();
  const [level, setLevel] = useState(initialLevel);

  function chooseLevel(chosenLevel: GuideLevel): void {
    setLevel(chosenLevel);
    if (chosenLevel !== 'watch') {
      onLevelChosen(chosenLevel);
    }
  }

  function getMainAction(
    attempt: WritingAttempt,
    retry: () => void,
  ): { label: string; onPress(): void } {
    if (!attempt.grade.clean) {
      return { label: t('common:retry'), onPress: retry };
    }
    if (position) {
      const isLast = position.index + 1 === position.count;
      return { label: t(isLast ? 'practice.finish' : 'practice.nextGlyph'), onPress: onNext };
    }
    if (!isFlawless(attempt)) {
      return { label: t('practice.onceMore'), onPress: retry };
    }
    if (attempt.level === 'memory') {
      return { label: t('common:done'), onPress: onNext };
    }
    return {
      label: t(`practice.climb.${attempt.level}`),
      onPress: () => setLevel(getHarderLevel(attempt.level)),
    };
  }

  // A title such as "シ and ツ" would show what is to be written from memory.
  const isTitleShown = title !== undefined && !(level === 'memory' && title.includes(glyph));
  const heading = isTitleShown ? title : t('practice.title');
  const counter = position && (
    <View className="flex-row items-center">
      <Typography variant="label" color="muted">
        {`${position.index + 1}/${position.count}`}
      </Typography>
      <IconButton icon={SkipForward} label={t('practice.skip')} color="muted" onPress={onNext} />
    </View>
  );
  const header = isCompact ? (
    <TopBar leading="back" trailing={counter}>
      <GlyphPrompt glyph={glyph} isCompact />
    </TopBar>
  ) : (
    <>
      <TopBar leading="back" title={heading} trailing={counter} />
      <GlyphPrompt glyph={glyph} isCompact={false} />
    </>
  );

  return (
    <Screen layout="fixed" header={header}>
      <View className="px-5">
        <SegmentedControl
          options={GUIDE_LEVELS.map(value => ({ value, label: t(`levels.${value}`) }))}
          value={level}
          onChange={chooseLevel}
        />
      </View>
      <WritingExercise
        glyph={glyph}
        level={level}
        onComplete={onAttempt}
        onWatched={() => setLevel('trace')}
        renderActions={(attempt, retry) => (
          <Button className="flex-1" {...getMainAction(attempt, retry)} />
        )}
      />
    </Screen>
  );
}
