/** The Writing hub: every character that can be written, the practice sets, and where to go on. */
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { ContinueButton } from './components/ContinueButton';
import { KanaChart } from './components/KanaChart';
import { KanjiChart } from './components/KanjiChart';
import { SetList } from './components/SetList';

const TABS = ['hiragana', 'katakana', 'kanji', 'sets'] as const;

export function WritingHubScreen(): ReactElement {
  const { t } = useTranslation(['writingHub', 'strokeRules']);
  const navigation = useStackNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('hiragana');
  const searchButton = (
    <IconButton
      icon={Search}
      label={t('search.label')}
      onPress={() => navigation.navigate('GlyphSearch')}
    />
  );
  return (
    <Screen
      layout="fixed"
      header={<TopBar leading="back" title={t('title')} trailing={searchButton} />}
      footer={<ContinueButton />}
    >
      <View className="gap-1 px-5">
        <View className="flex-row gap-2">
          <Button
            isSmall
            variant="secondary"
            icon={ListOrdered}
            label={t('strokeRules:title')}
            className="shrink grow"
            onPress={() => navigation.navigate('StrokeRules')}
          />
          <Button
            isSmall
            variant="secondary"
            icon={BookOpenText}
            label={t('notebook.title')}
            className="shrink grow"
            onPress={() => navigation.navigate('Notebook')}
          />
        </View>
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {(tab === 'hiragana' || tab === 'katakana') && <KanaChart key={tab} script={tab} />}
      {tab === 'kanji' && <KanjiChart />}
      {tab === 'sets' && <SetList />}
    </Screen>
  );
}
