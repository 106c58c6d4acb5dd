/** The Dictionary tab: everything that the player has collected. */
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { ViewSwitcher } from '../../components/ViewSwitcher';
import { listItems } from '../../data/items';
import type { Item } from '../../data/types';
import { listEntries, matchesFilter, type EntryFilter } from '../../game/dictionary/entries';
import { useTable } from '../../hooks/useSave';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTranslation } from '../../i18n/useTranslation';
import { EntryList } from './components/EntryList';
import { FilterChips } from './components/FilterChips';
import { useDictionarySearch } from './useDictionarySearch';

function EmptyDictionary(): ReactElement {
  const { t } = useTranslation(['dictionary', 'common', 'review']);
  const navigation = useStackNavigation();
  return (
    <Screen header={<TopBar title={t('common:tabs.dictionary')} />}>
      <EmptyState icon={BookOpenText} title={t('empty.title')} message={t('empty.message')}>
        <Button
          label={t('review:empty.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'WorldMap' })}
        />
      </EmptyState>
    </Screen>
  );
}

function SearchableDictionary({ entries }: { entries: Item[] }): ReactElement {
  const { t } = useTranslation(['dictionary', 'common']);
  const [input, setInput] = useState('');
  const [filter, setFilter] = useState<EntryFilter>('all');
  // Deferred, so that a typed letter shows before the rows are rendered.
  const deferredInput = useDeferredValue(input);
  const matches = useDictionarySearch(entries, deferredInput);
  const results = useMemo(
    () => matches && matches.filter(item => matchesFilter(item, filter)),
    [matches, filter],
  );
  const resultCount = results && (
    <Typography aria-live="polite" variant="note" color="muted" className="pr-2">
      {t('entryCount', { count: results.length })}
    </Typography>
  );
  return (
    <Screen
      layout="fixed"
      header={<TopBar title={t('common:tabs.dictionary')} trailing={resultCount} />}
    >
      <View className="px-5">
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={input}
          onChangeText={setInput}
        />
      </View>
      <FilterChips entries={entries} value={filter} onChange={setFilter} />
      <ViewSwitcher>
        <EntryList
          key={filter}
          items={results}
          filter={filter}
          input={deferredInput}
          onChangeFilter={setFilter}
        />
      </ViewSwitcher>
    </Screen>
  );
}

export function DictionaryScreen(): ReactElement {
  const progress = useTable('items');
  const entries = useMemo(() => listEntries(listItems(), progress), [progress]);
  return entries.length === 0 ? <EmptyDictionary /> : <SearchableDictionary entries={entries} />;
}
