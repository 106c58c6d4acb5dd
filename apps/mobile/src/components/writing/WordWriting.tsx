/** A word written one character at a time on the large canvas. Every attempt goes into the save. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasGlyph } from '../../data/glyphs';
import {
  getEasierLevel,
  type WritingAttempt,
  type WritingLevel,
} from '../../game/writing/progress';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePreloadedGlyphs } from '../../hooks/usePreloadedContent';
import { useSave } from '../../hooks/useSave';
import { useTimeout } from '../../hooks/useTimeout';
import { useTranslation } from '../../i18n/useTranslation';
import { recordWritingAttempt } from '../../store/writing';
import { Button } from '../Button';
import { SessionView } from './SessionView';
import { useWritingSession } from './useWritingSession';
import { WordBoxes } from './WordBoxes';

/** How long a clean character stays on the paper before it moves to its box. */
const RESULT_DURATION_MS = 800;
const BOX_SIZES = { compact: 40, regular: 56, finished: 120 };

export interface WrittenGlyph {
  glyph: string;
  /** Output of `encodeHandwriting`. */
  ink: string;
}

interface WordWritingProps {
  text: string;
  level: WritingLevel;
  /** At least one index into `Array.from(text)`. Defaults to every character that has a model. */
  blankIndices?: readonly number[];
  /** Called once, with the ink of each blank. */
  onComplete(inks: WrittenGlyph[]): void;
}

export function WordWriting({
  text,
  level,
  blankIndices: requestedIndices,
  onComplete,
}: WordWritingProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const boxSize = BOX_SIZES[useIsCompact() ? 'compact' : 'regular'];
  const characters = Array.from(text);
  const blankIndices =
    requestedIndices ?? characters.flatMap((glyph, index) => (hasGlyph(glyph) ? [index] : []));
  const glyphs = blankIndices.map(index => characters[index]);
  const [written, setWritten] = useState<WrittenGlyph[]>([]);
  const { session, dispatch } = useWritingSession(glyphs[0], level, attempt =>
    recordWritingAttempt(save, attempt),
  );
  const cleanAttempt = session.attempt?.grade.clean ? session.attempt : null;
  useDoubleTapGuard(session.attempt?.grade.clean === false);
  // The session preloads the first glyph.
  usePreloadedGlyphs(glyphs.slice(1));

  function fillBox({ glyph, ink }: WritingAttempt): void {
    const inks = [...written, { glyph, ink }];
    setWritten(inks);
    if (inks.length < glyphs.length) {
      dispatch({ type: 'restart', glyph: glyphs[inks.length], level });
    } else {
      onComplete(inks);
    }
  }
  useTimeout(() => cleanAttempt && fillBox(cleanAttempt), cleanAttempt ? RESULT_DURATION_MS : null);

  /** Each retry shows more of the model, so that no character blocks the word. */
  function retryWithMoreGuidance(): void {
    dispatch({ type: 'restart', glyph: session.glyph, level: getEasierLevel(session.level) });
  }

  const isFinished = written.length === glyphs.length;
  return (
    <View className="flex-1 justify-center">
      <WordBoxes
        characters={characters}
        blankIndices={blankIndices}
        inks={written.map(({ ink }) => ink)}
        hasModels={level !== 'memory'}
        maxBoxSize={isFinished ? BOX_SIZES.finished : boxSize}
      />
      {!isFinished && (
        <SessionView
          session={session}
          dispatch={dispatch}
          resultActions={
            !cleanAttempt && (
              <Button label={t('retry')} className="flex-1" onPress={retryWithMoreGuidance} />
            )
          }
        />
      )}
    </View>
  );
}
