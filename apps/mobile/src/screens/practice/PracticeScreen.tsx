/** Calligraphy Practice: one character, or a set of them followed by a summary. */
import type { StaticScreenProps } from '@react-navigation/native';
import Brush from 'lucide-react-native/icons/brush';
import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { hasGlyph } from '../../data/glyphs';
import type { WritingLevel } from '../../game/writing/progress';
import { addRoundAttempt, advanceRound, createRound } from '../../game/writing/round';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { setPracticePosition } from '../../store/writing';
import { GlyphPractice } from './components/GlyphPractice';
import { RoundSummary } from './components/RoundSummary';

type PracticeParams = {
  glyphs: string[];
  title?: string;
  startIndex?: number;
};

function PracticeRound({ glyphs, title, startIndex = 0 }: PracticeParams): ReactElement {
  const save = useSave();
  const goBack = useGoBack();
  const [round, setRound] = useState(() => createRound(glyphs, startIndex));
  // A level that the player picks holds for the rest of the set.
  const [chosenLevel, setChosenLevel] = useState<WritingLevel>();
  useDoubleTapGuard(round.index);

  useEffect(() => {
    const resumeIndex = round.index % round.glyphs.length;
    setPracticePosition(save, { glyphs: round.glyphs, title, startIndex: resumeIndex });
  }, [round.glyphs, round.index, save, title]);

  if (round.index === round.glyphs.length) {
    return (
      <RoundSummary
        round={round}
        title={title}
        onRepeat={repeatedGlyphs => setRound(createRound(repeatedGlyphs, 0))}
      />
    );
  }

  const glyph = round.glyphs[round.index];
  const isSet = glyphs.length > 1;
  return (
    <GlyphPractice
      key={round.index}
      glyph={glyph}
      title={title}
      position={isSet ? { index: round.index, count: round.glyphs.length } : undefined}
      initialLevel={chosenLevel ?? save.getRecord('glyphProgress', glyph)?.level ?? 'watch'}
      onLevelChosen={setChosenLevel}
      onAttempt={attempt => setRound(current => addRoundAttempt(current, attempt))}
      onNext={() => (isSet ? setRound(advanceRound(round)) : goBack())}
    />
  );
}

export function PracticeScreen({ route }: StaticScreenProps<PracticeParams>): ReactElement {
  const { t } = useTranslation('writing');
  const glyphs = [...new Set(route.params.glyphs)].filter(hasGlyph);
  if (glyphs.length === 0) {
    return (
      <Screen header={<TopBar leading="back" title={t('practice.title')} />}>
        <EmptyState
          icon={Brush}
          title={t('practice.emptyTitle')}
          message={t('practice.emptyMessage')}
        />
      </Screen>
    );
  }
  return <PracticeRound key={glyphs.join('')} {...route.params} glyphs={glyphs} />;
}
