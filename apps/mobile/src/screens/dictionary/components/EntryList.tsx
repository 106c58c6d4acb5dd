/** The virtualised list of the entries that match the search and the filter. */
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator, type FlatList, type ListRenderItemInfo } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DictionaryRow } from '../../../components/dictionary/DictionaryRow';
import { EmptyState } from '../../../components/EmptyState';
import { IncrementalList } from '../../../components/IncrementalList';
import type { Item } from '../../../data/types';
import type { EntryFilter } from '../../../game/dictionary/entries';
import { MAX_BOX } from '../../../game/review/schedule';
import { useRecord } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import { usePalette } from '../../../theme/usePalette';

const CollectedRow = memo(function CollectedRowView({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('review');
  const box = useRecord('items', item.id)?.box ?? 0;
  return (
    <DictionaryRow
      item={item}
      trailing={<Badge label={t('box', { box })} tone={box === MAX_BOX ? 'reward' : 'neutral'} />}
    />
  );
});

function renderRow({ item }: ListRenderItemInfo<Item>): ReactElement {
  return <CollectedRow item={item} />;
}

interface EntryListProps {
  /** Null while the search is not ready. */
  items: Item[] | null;
  input: string;
  filter: EntryFilter;
  onChangeFilter(filter: EntryFilter): void;
}

function EntryListView({ items, input, filter, onChangeFilter }: EntryListProps): ReactElement {
  const { t } = useTranslation('dictionary');
  const palette = usePalette();
  const listRef = useRef<FlatList<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [input]);

  if (items === null) {
    return (
      <ActivityIndicator aria-label={t('search.loading')} color={palette.muted} className="pt-8" />
    );
  }
  return (
    <IncrementalList
      ref={listRef}
      testID="dictionary-list"
      data={items}
      renderItem={renderRow}
      initialCount={1}
      visibleCount={10}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-5 pb-5"
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')}>
          {filter !== 'all' && (
            <Button
              variant="secondary"
              label={t('noMatch.clearFilter')}
              onPress={() => onChangeFilter('all')}
            />
          )}
        </EmptyState>
      }
    />
  );
}

export const EntryList = memo(EntryListView);
