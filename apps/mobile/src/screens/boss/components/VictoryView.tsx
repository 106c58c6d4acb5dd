/** After a win: the seal, then the Master's story, then the way to the next city or the ending. */
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SealAward } from '../../../components/story/SealAward';
import { Typography } from '../../../components/Typography';
import { getCity, listCities } from '../../../data/story';
import type { Boss } from '../../../data/types';
import { findNextCity } from '../../../game/story/cities';
import { useSave, useSaveSelector } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { getEndingStatus } from '../../../store/ending';
import type { SaveStore } from '../../../store/save/SaveStore';
import { isConversationFinished } from '../../../store/story';
import { MasterLayout } from './MasterLayout';

type Destination = 'story' | 'nextCity' | 'ending' | 'map';

function getDestination(save: SaveStore, boss: Boss, isRematch: boolean): Destination {
  if (!isConversationFinished(save, boss.victoryConversationId)) {
    return 'story';
  }
  if (getEndingStatus(save) === 'pending') {
    return 'ending';
  }
  return isRematch ? 'map' : 'nextCity';
}

export function VictoryView({ boss }: { boss: Boss }): ReactElement {
  const { t } = useTranslation('boss');
  const navigation = useStackNavigation();
  const save = useSave();
  const [isRematch] = useState(() => isConversationFinished(save, boss.victoryConversationId));
  const destination = useSaveSelector(current => getDestination(current, boss, isRematch));
  const names = { name: boss.name, city: findNextCity(boss.cityId)?.name };

  function openDestination(): void {
    if (destination === 'story') {
      navigation.navigate('Dialogue', { conversationId: boss.victoryConversationId });
    } else if (destination === 'ending') {
      navigation.replace('Ending', { isReplay: false });
    } else {
      navigation.popToTop();
    }
  }

  const footer = (
    <Button
      testID="leave-victory"
      label={t(`victory.${destination}.action`, names)}
      onPress={openDestination}
    />
  );
  return (
    <MasterLayout boss={boss} expression="happy" footer={footer}>
      <SealAward
        glyph={boss.seal.glyph}
        title={t('victory.title', names)}
        detail={t('victory.seal', {
          ...boss.seal,
          number: getCity(boss.cityId).order,
          total: listCities().length,
        })}
      />
      <Typography className="text-center">{t(`victory.${destination}.message`, names)}</Typography>
    </MasterLayout>
  );
}
