/** Fumi's whole letter, at first without reading aids. The ceremony conversation follows it. */
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Letter } from '../../../components/story/Letter';
import { TopBar } from '../../../components/TopBar';
import { Typography } from '../../../components/Typography';
import { getEnding } from '../../../data/story';
import { useSave } from '../../../hooks/useSave';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { collectLetterItems } from '../../../store/ending';
import { isConversationFinished } from '../../../store/story';

export function LetterStep({ onFinish }: { onFinish(): void }): ReactElement {
  const { t } = useTranslation('ending');
  const navigation = useStackNavigation();
  const save = useSave();
  const conversationId = getEnding().ceremonyConversationId;
  const [isUnaided, setIsUnaided] = useState(true);
  const hasOpenedCeremony = useRef(false);

  useEffect(() => collectLetterItems(save), [save]);

  const handleFocus = useEffectEvent(() => {
    if (hasOpenedCeremony.current && isConversationFinished(save, conversationId)) {
      onFinish();
    }
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  function openCeremony(): void {
    hasOpenedCeremony.current = true;
    navigation.navigate('Dialogue', { conversationId });
  }

  // The buttons follow the letter, so that the player reaches them by reading to its end.
  return (
    <Screen header={<TopBar leading="close" title={t('letter.title')} />}>
      <Typography color="muted">{t('letter.introduction')}</Typography>
      <Letter isUnaided={isUnaided} />
      <Button label={t('letter.finish')} onPress={openCeremony} />
      <Button
        label={t(isUnaided ? 'letter.showAids' : 'letter.hideAids')}
        variant="text"
        isSmall
        onPress={() => setIsUnaided(!isUnaided)}
      />
    </Screen>
  );
}
