/** A question under its line. The answers sit at the bottom, within reach of the thumb. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isSolved } from '../../../game/dialogue/flow';
import { AdvanceButton } from '../components/AdvanceButton';
import { Panel } from '../components/Panel';
import { Speech } from '../components/Speech';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { Prompt } from './Prompt';

interface QuestionLayoutProps {
  flow: ConversationFlow;
  defaultPrompt: string;
  /** Shown until the question is solved. */
  footer?: ReactNode;
  children: ReactNode;
}

export function QuestionLayout({
  flow,
  defaultPrompt,
  footer,
  children,
}: QuestionLayoutProps): ReactElement {
  return (
    <Panel footer={isSolved(flow.state) ? <AdvanceButton flow={flow} /> : footer}>
      <Speech flow={flow} />
      <View className="grow justify-between gap-3 border-t border-line pt-3">
        <Prompt state={flow.state} defaultText={defaultPrompt} />
        {children}
      </View>
    </Panel>
  );
}
