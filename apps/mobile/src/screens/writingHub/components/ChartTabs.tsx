/** The charts and the practice sets, with the tabs that switch between them. */
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ViewSwitcher } from '../../../components/ViewSwitcher';
import { usePreloadedKanji } from '../../../hooks/usePreloadedContent';
import { useTranslation } from '../../../i18n/useTranslation';
import { KanaChart } from './KanaChart';
import { KanjiChart } from './KanjiChart';
import { SetList } from './SetList';

const TABS = ['hiragana', 'katakana', 'kanji', 'sets'] as const;
const PAGES = {
  hiragana: <KanaChart key="hiragana" script="hiragana" />,
  katakana: <KanaChart key="katakana" script="katakana" />,
  kanji: <KanjiChart key="kanji" />,
  sets: <SetList key="sets" />,
};

export function ChartTabs(): ReactElement {
  const { t } = useTranslation('writingHub');
  const [tab, setTab] = useState<(typeof TABS)[number]>('hiragana');
  usePreloadedKanji();
  return (
    <>
      <View className="px-5 pt-1">
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <ViewSwitcher>{PAGES[tab]}</ViewSwitcher>
    </>
  );
}
