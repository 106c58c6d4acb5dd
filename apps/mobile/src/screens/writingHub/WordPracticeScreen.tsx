/** Whole words written into a row of boxes, from their sound and meaning. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { WritingLevel } from '../../game/writing/progress';
import { getSampleText, type SampleWord } from '../../game/writing/sampleWords';
import { getWordLevel } from '../../game/writing/sets';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useSave } from '../../hooks/useSave';
import { WordExercise } from './components/WordExercise';

/** `words` must not be empty. */
export function WordPracticeScreen({
  route,
}: StaticScreenProps<{ words: SampleWord[] }>): ReactElement {
  const save = useSave();
  const goBack = useGoBack();
  const [wordIndex, setWordIndex] = useState(0);
  // A level that the player picks holds for the rest of the set.
  const [chosenLevel, setChosenLevel] = useState<WritingLevel>();
  useDoubleTapGuard(wordIndex);
  const { words } = route.params;
  const word = words[wordIndex];
  const glyphLevels = Array.from(
    getSampleText(word),
    glyph => save.getRecord('glyphProgress', glyph)?.level,
  );
  return (
    <WordExercise
      key={wordIndex}
      word={word}
      wordNumber={wordIndex + 1}
      wordCount={words.length}
      initialLevel={chosenLevel ?? getWordLevel(glyphLevels)}
      onLevelChosen={setChosenLevel}
      onNext={() => (wordIndex + 1 < words.length ? setWordIndex(wordIndex + 1) : goBack())}
    />
  );
}
