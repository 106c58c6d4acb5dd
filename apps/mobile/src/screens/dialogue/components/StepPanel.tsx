/** Picks the panel for the current step. */
import type { ReactElement } from 'react';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { QuestionPanel } from '../questions/QuestionPanel';
import { KeepsakePanel } from './KeepsakePanel';
import { SummaryPanel } from './SummaryPanel';
import { UtterancePanel } from './UtterancePanel';

export function StepPanel({ flow }: { flow: ConversationFlow }): ReactElement {
  const { step } = flow.state;
  switch (step.kind) {
    case 'line':
    case 'reply':
    case 'reaction':
      return <UtterancePanel flow={flow} />;
    case 'question':
      return <QuestionPanel flow={flow} />;
    case 'keepsake':
      return <KeepsakePanel flow={flow} keepsake={step.keepsake} />;
    case 'summary':
      return <SummaryPanel flow={flow} words={step.words} />;
  }
}
