/** The right answer with all of its reading aids, its English and its sound. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { joinTokenTexts } from '../../game/dialogue/spelling';
import type { Solution } from '../../game/questions/solution';
import { SIZES } from '../../theme/tokens';
import { DeferredBox } from '../DeferredBox';
import { JapaneseSentence } from '../japanese/JapaneseSentence';
import { useEnglishText } from '../japanese/useEnglishText';
import { SpeakerButton } from '../SpeakerButton';
import { Typography } from '../Typography';

const MAX_MEDIUM_TEXT_LENGTH = 6;

function SolutionRowView({ solution }: { solution: Solution }): ReactElement {
  const english = useEnglishText(solution);
  const isSentence = solution.tokens.length > 1;
  const textLength = joinTokenTexts(solution.tokens).length;
  return (
    <View testID="solution" className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <JapaneseSentence
          sentence={solution}
          size={isSentence || textLength > MAX_MEDIUM_TEXT_LENGTH ? 'small' : 'medium'}
          aids={isSentence ? 'profile' : 'all'}
        />
        {/* The prompt of a sentence already shows its English. */}
        {!isSentence && english !== '' && <Typography className="shrink">{english}</Typography>}
      </View>
      {solution.audio !== null && (
        <DeferredBox height={SIZES.target}>
          <SpeakerButton path={solution.audio} />
        </DeferredBox>
      )}
    </View>
  );
}

export const SolutionRow = memo(SolutionRowView);
