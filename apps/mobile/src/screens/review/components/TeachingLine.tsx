/** The person and the line that taught an item. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExampleRow } from '../../../components/japanese/ExampleRow';
import { Portrait } from '../../../components/people';
import { Typography } from '../../../components/Typography';
import { getAvatarLook } from '../../../data/avatar';
import { getCharacter, getCity, getConversation } from '../../../data/story';
import { PLAYER_ID, type DialogueLine } from '../../../data/types';
import { useProfile } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

const PORTRAIT_SIZE = 52;

export function TeachingLine({
  line,
  itemId,
}: {
  line: DialogueLine;
  itemId: string;
}): ReactElement {
  const { t } = useTranslation('review');
  const { avatar } = useProfile();
  const speaker = line.npcId === PLAYER_ID ? null : getCharacter(line.npcId);
  const { title, cityId } = getConversation(line.conversationId);
  return (
    <View testID="teaching-line" className="pt-2">
      <View className="flex-row items-center gap-3">
        <Portrait
          look={speaker?.look ?? getAvatarLook(avatar)}
          expression={line.expression}
          size={PORTRAIT_SIZE}
        />
        <View className="flex-1">
          <Typography role="heading" variant="label">
            {speaker ? t('miss.taughtBy', { name: speaker.name }) : t('miss.saidByPlayer')}
          </Typography>
          <Typography variant="note" color="muted">
            {`${title} · ${getCity(cityId).name}`}
          </Typography>
        </View>
      </View>
      <ExampleRow sentence={line} highlightedItemId={itemId} />
    </View>
  );
}
