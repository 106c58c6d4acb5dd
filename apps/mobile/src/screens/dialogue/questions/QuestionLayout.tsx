/** A question under its line. The answers sit at the bottom, within reach of the thumb. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { Prompt } from './Prompt';

interface QuestionLayoutProps {
  flow: ConversationFlow;
  defaultPrompt: string;
  children: ReactNode;
}

export function QuestionLayout({
  flow,
  defaultPrompt,
  children,
}: QuestionLayoutProps): ReactElement {
  return (
    <View className="grow justify-between gap-3 border-t border-line pt-3">
      <Prompt state={flow.state} defaultText={defaultPrompt} />
      {children}
    </View>
  );
}
