/** Finished conversations to replay. Renders nothing when there are none. */
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { getCharacter, getConversation } from '../../../data/story';

interface ConversationListProps {
  title: string;
  conversationIds: readonly string[];
  onReplay(conversationId: string): void;
}

export function ConversationList({
  title,
  conversationIds,
  onReplay,
}: ConversationListProps): ReactElement | null {
  if (conversationIds.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {conversationIds.map(getConversation).map(conversation => (
        <Row
          key={conversation.id}
          title={conversation.title}
          detail={getCharacter(conversation.npcId).name}
          leading={<Icon source={MessageCircle} />}
          onPress={() => onReplay(conversation.id)}
        />
      ))}
    </Section>
  );
}
