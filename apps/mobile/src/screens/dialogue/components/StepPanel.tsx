/** Picks the panel for the current step. */
import type { ReactElement } from 'react';
import type { ConversationFlow } from '../hooks/useConversationFlow';
import { ActivityPanel } from '../questions/ActivityPanel';
import { KeepsakePanel } from './KeepsakePanel';
import { SummaryPanel } from './SummaryPanel';
import { UtterancePanel } from './UtterancePanel';

export function StepPanel({ flow }: { flow: ConversationFlow }): ReactElement {
  const { step, line } = flow.state;
  switch (step.kind) {
    case 'line':
    case 'reply':
    case 'reaction':
      return <UtterancePanel flow={flow} />;
    case 'question':
      return line.choices ? <UtterancePanel flow={flow} /> : <ActivityPanel flow={flow} />;
    case 'keepsake':
      return <KeepsakePanel flow={flow} keepsake={step.keepsake} />;
    case 'summary':
      return <SummaryPanel flow={flow} words={step.words} />;
  }
}
