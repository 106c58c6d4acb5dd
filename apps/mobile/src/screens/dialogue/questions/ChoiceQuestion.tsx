/** Two to four answers, in Japanese or English. Those already tried stay marked. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceButton, type ChoiceState } from '../../../components/ChoiceButton';
import { JapaneseSentence } from '../../../components/japanese/JapaneseSentence';
import { Typography } from '../../../components/Typography';
import type { Choice } from '../../../data/types';
import { isSolved } from '../../../game/dialogue/flow';
import type { FlowState } from '../../../game/dialogue/flowTypes';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { QuestionLayout } from './QuestionLayout';

function getChoiceState(state: FlowState, choiceIndex: number): ChoiceState {
  const answer = state.answers.find(candidate => candidate.choiceIndex === choiceIndex);
  if (answer) {
    return answer.isCorrect ? 'correct' : 'wrong';
  }
  return isSolved(state) ? 'inactive' : 'open';
}

export function ChoiceQuestion({
  flow,
  choices,
}: {
  flow: ConversationFlow;
  choices: Choice[];
}): ReactElement {
  const { t } = useTranslation('dialogue');
  return (
    <QuestionLayout flow={flow} defaultPrompt={t('prompts.choice')}>
      <View testID="choices" className="gap-2">
        {flow.state.choiceOrder.map(choiceIndex => {
          const { text, correct, hint, sentence, reactionLineId } = choices[choiceIndex];
          return (
            <ChoiceButton
              key={choiceIndex}
              label={text}
              state={getChoiceState(flow.state, choiceIndex)}
              onPress={() =>
                flow.submitAnswer({
                  isCorrect: correct,
                  hint,
                  sentence,
                  reactionLineId,
                  choiceIndex,
                })
              }
            >
              {sentence ? (
                <JapaneseSentence sentence={sentence} size="small" isCentered />
              ) : (
                <Typography variant="strong" className="text-center">
                  {text}
                </Typography>
              )}
            </ChoiceButton>
          );
        })}
      </View>
    </QuestionLayout>
  );
}
