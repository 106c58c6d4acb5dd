/** One quest in the journal: its next step or its culture note, and its conversations so far. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { listPlayedConversationIds } from '../../../game/story/journal';
import type { QuestStatus } from '../../../game/story/quests';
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
      {state === 'done' && quest.cultureNote && (
        <View className="gap-1 rounded-card border border-paper-line bg-paper p-4">
          <Typography variant="badge" color="muted">
            {t('quests.cultureNote')}
          </Typography>
          <Typography variant="strong">{quest.cultureNote.title}</Typography>
          <Typography>{quest.cultureNote.text}</Typography>
        </View>
      )}
      <ConversationList
        title={t('quests.replay')}
        conversationIds={listPlayedConversationIds(status)}
        onReplay={onReplay}
      />
    </BottomSheet>
  );
}
