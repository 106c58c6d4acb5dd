/** An answer written by hand: over outlines on Easy, and from memory otherwise. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Typography } from '../../../components/Typography';
import { WordWriting } from '../../../components/writing/WordWriting';
import type { Sentence } from '../../../data/types';
import { isSolved } from '../../../game/dialogue/flow';
import { joinTokenTexts } from '../../../game/dialogue/spelling';
import { useProfile } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { Panel } from '../components/Panel';
import { UtterancePanel } from '../components/UtterancePanel';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { Prompt } from './Prompt';

export function WrittenQuestion({
  flow,
  answer,
}: {
  flow: ConversationFlow;
  answer: Sentence;
}): ReactElement {
  const { t } = useTranslation(['dialogue', 'common']);
  const { difficulty } = useProfile();
  const [isWritten, setIsWritten] = useState(false);
  const { line, isTextHidden } = flow.state;
  if (isSolved(flow.state)) {
    // Only a dictation stays on its question once solved, to show the text of what was heard.
    return <UtterancePanel flow={flow} />;
  }
  const footer = (
    <Button
      testID="submit-writing"
      label={t('common:next')}
      onPress={() => flow.submitAnswer({ isCorrect: true, sentence: answer })}
    />
  );
  return (
    <Panel layout="fixed" footer={isWritten && footer}>
      <View className="flex-row items-center gap-3 px-5 py-2">
        <View className="flex-1">
          <Prompt state={flow.state} defaultText={t('prompts.write', { english: answer.en })} />
          {!isTextHidden && (
            <Typography color="muted">
              {answer.tokens.map(token => token.romaji).join(' ')}
            </Typography>
          )}
        </View>
        <SpeakerButton path={line.isListening ? line.audio : answer.audio} />
      </View>
      <WordWriting
        text={joinTokenTexts(answer.tokens)}
        level={difficulty === 'easy' ? 'outline' : 'memory'}
        onComplete={() => setIsWritten(true)}
      />
    </Panel>
  );
}
