/** What the question asks, and the hint for the last wrong answer. */
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEnglishText } from '../../../components/japanese/useEnglishText';
import { Typography } from '../../../components/Typography';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { useAudio } from '../../../hooks/useAudio';
import { Note } from '../components/Note';

interface PromptProps {
  state: FlowState;
  /** Used when the line has no prompt of its own. */
  defaultText: string;
}

export function Prompt({ state: { line, answers }, defaultText }: PromptProps): ReactElement {
  const audio = useAudio();
  const text = useEnglishText({ en: line.prompt ?? defaultText });
  const lastAnswer = answers.at(-1);
  const wrongAnswer = lastAnswer?.isCorrect ? undefined : lastAnswer;

  // The sound comes with the hint, so that it does not give away a wrong answer's reaction.
  useEffect(() => {
    if (wrongAnswer) {
      audio.playSound('wrong');
    }
  }, [audio, wrongAnswer]);

  return (
    <View className="gap-2">
      <Typography role="heading" variant="subtitle">
        {text}
      </Typography>
      {wrongAnswer?.hint ? <Note kind="hint" text={wrongAnswer.hint} /> : null}
    </View>
  );
}
