/** One quest in the journal: its next step or its culture note, and its conversations so far. */
import type { ReactElement } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Section } from '../../../components/Section';
import { CultureNote } from '../../../components/story/CultureNote';
import { Typography } from '../../../components/Typography';
import { listPlayedConversationIds } from '../../../game/story/journal';
import type { QuestStatus } from '../../../game/story/quests';
import { useTranslation } from '../../../i18n/useTranslation';
import { ConversationList } from './ConversationList';

interface QuestDetailSheetProps {
  status: QuestStatus;
  onReplay(conversationId: string): void;
  onClose(): void;
}

export function QuestDetailSheet({
  status,
  onReplay,
  onClose,
}: QuestDetailSheetProps): ReactElement {
  const { t } = useTranslation('journal');
  const { quest, state, stepIndex } = status;
  return (
    <BottomSheet title={quest.title} onClose={onClose}>
      <Typography color="muted">{quest.summary}</Typography>
      {state === 'active' && (
        <Section title={t('quests.nextStep')}>
          <Typography>{quest.steps[stepIndex].instruction}</Typography>
        </Section>
      )}
      {state === 'done' && <CultureNote quest={quest} />}
      <ConversationList
        title={t('quests.replay')}
        conversationIds={listPlayedConversationIds(status)}
        onReplay={onReplay}
      />
    </BottomSheet>
  );
}
