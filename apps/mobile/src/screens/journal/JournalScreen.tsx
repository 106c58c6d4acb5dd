/** The journal: Fumi's letter, the seal book, and each city's quests. */
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { ViewSwitcher } from '../../components/ViewSwitcher';
import { useTranslation } from '../../i18n/useTranslation';
import { LetterPage } from './components/LetterPage';
import { QuestLog } from './components/QuestLog';
import { SealBook } from './components/SealBook';

const TABS = ['letter', 'seals', 'quests'] as const;

/** `cityId` is the city whose quests are listed first. */
export function JournalScreen({ route }: StaticScreenProps<{ cityId: string }>): ReactElement {
  const { t } = useTranslation('journal');
  const [tab, setTab] = useState<(typeof TABS)[number]>('letter');
  const options = TABS.map(value => ({ value, label: t(`tabs.${value}`) }));
  const header = (
    <>
      <TopBar leading="back" title={t('title')} />
      <SegmentedControl options={options} value={tab} onChange={setTab} />
    </>
  );
  return (
    <Screen header={header} layout="fixed">
      <ViewSwitcher>
        <ScrollView key={tab} contentContainerClassName="gap-4 p-5">
          {tab === 'letter' && <LetterPage />}
          {tab === 'seals' && <SealBook />}
          {tab === 'quests' && <QuestLog initialCityId={route.params.cityId} />}
        </ScrollView>
      </ViewSwitcher>
    </Screen>
  );
}
