/** A quest in a list, with its state as an icon and in words. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { QuestStatus } from '../../game/story/quests';
import { useTranslation } from '../../i18n/useTranslation';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Row } from '../Row';

const STATE_ICONS = { locked: Lock, active: CircleDashed, done: CircleCheck };

interface QuestRowProps {
  status: QuestStatus;
  onPress?(): void;
}

export function QuestRow({
  status: { quest, state, stepIndex },
  onPress,
}: QuestRowProps): ReactElement {
  const { t } = useTranslation('city');
  return (
    <Row
      title={quest.title}
      detail={t(`quests.states.${state}`, { number: stepIndex + 1, total: quest.steps.length })}
      leading={<Icon source={STATE_ICONS[state]} color={state === 'done' ? 'accent' : 'muted'} />}
      trailing={quest.hidden && <Badge label={t('quests.secret')} tone="reward" />}
      onPress={onPress}
    />
  );
}
