/** The right answer with all of its reading aids, its English and its sound. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Solution } from '../../game/questions/solution';
import { JapaneseSentence } from '../japanese/JapaneseSentence';
import { useEnglishText } from '../japanese/useEnglishText';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';

export function SolutionRow({ solution }: { solution: Solution }): ReactElement {
  const english = useEnglishText(solution);
  const isSentence = solution.tokens.length > 1;
  return (
    <View testID="solution" className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <JapaneseSentence
          sentence={solution}
          size={isSentence ? 'small' : 'medium'}
          aids={isSentence ? 'profile' : 'all'}
        />
        {/* The prompt of a sentence already shows its English. */}
        {!isSentence && english !== '' && <Typography className="shrink">{english}</Typography>}
      </View>
      {solution.audio !== null && <SpeakerButton path={solution.audio} />}
    </View>
  );
}
