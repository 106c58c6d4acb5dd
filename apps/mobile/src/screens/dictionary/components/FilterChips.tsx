/** The filters of the Dictionary, in one row that scrolls sideways. */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import type { Item } from '../../../data/types';
import { listFilters, type EntryFilter } from '../../../game/dictionary/entries';

interface FilterChipsProps {
  entries: readonly Item[];
  value: EntryFilter;
  onChange(filter: EntryFilter): void;
}

function FilterChipsView({ entries, value, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('dictionary');
  return (
    <View role="radiogroup" aria-label={t('filters')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-2"
      >
        {listFilters(entries).map(filter => (
          <Chip
            key={filter}
            label={t(`tags.${filter}`)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export const FilterChips = memo(FilterChipsView);
