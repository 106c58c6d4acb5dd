/** Announces each quest that is finished during this visit, with its culture note. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { CultureNote } from '../../../components/story/CultureNote';
import { useCityFacts } from '../../../components/story/useStory';
import type { City, Quest } from '../../../data/types';
import { listQuestStatuses } from '../../../game/story/quests';
import { useAudio } from '../../../hooks/useAudio';
import { useTranslation } from '../../../i18n/useTranslation';

/** A quest that ends on an object first shows that object's word for this long. */
const TOOLTIP_READING_MS = 2000;

interface QuestDoneSheetProps {
  city: City;
  /** True while another sheet is open, because iOS presents one at a time. */
  isPaused: boolean;
}

export function QuestDoneSheet({ city, isPaused }: QuestDoneSheetProps): ReactElement | null {
  const { t } = useTranslation(['city', 'common']);
  const audio = useAudio();
  const isFocused = useIsFocused();
  const doneQuests = listQuestStatuses(city, useCityFacts(city.id))
    .filter(({ state }) => state === 'done')
    .map(status => status.quest);
  const [announcedQuests, setAnnouncedQuests] = useState<Quest[]>(doneQuests);
  const [shownQuest, setShownQuest] = useState<Quest>();
  const quest =
    isFocused && !isPaused ? doneQuests.find(done => !announcedQuests.includes(done)) : undefined;

  useEffect(() => {
    if (!quest) {
      return undefined;
    }
    const delayMs = quest.steps.at(-1)?.type === 'collect' ? TOOLTIP_READING_MS : 0;
    const timer = setTimeout(() => {
      setShownQuest(quest);
      audio.playSound('correct');
    }, delayMs);
    return () => clearTimeout(timer);
  }, [audio, quest]);

  if (!quest || quest !== shownQuest) {
    return null;
  }
  const dismissQuest = (): void => setAnnouncedQuests([...announcedQuests, quest]);
  return (
    <BottomSheet title={t('quests.finished', { title: quest.title })} onClose={dismissQuest}>
      <CultureNote quest={quest} />
      <Button testID="dismiss-quest" label={t('common:continue')} onPress={dismissQuest} />
    </BottomSheet>
  );
}
