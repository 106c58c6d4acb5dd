/** The filters of the Dictionary, in one row that scrolls sideways. */
import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Deferred } from '../../../components/Deferred';
import type { Item } from '../../../data/types';
import { listFilters, type EntryFilter } from '../../../game/dictionary/entries';
import { useTranslation } from '../../../i18n/useTranslation';

interface FilterChipsProps {
  entries: readonly Item[];
  value: EntryFilter;
  onChange(filter: EntryFilter): void;
}

interface FilterChipProps extends Pick<FilterChipsProps, 'onChange'> {
  filter: EntryFilter;
  isSelected: boolean;
}

function FilterChipView({ filter, isSelected, onChange }: FilterChipProps): ReactElement {
  const { t } = useTranslation('dictionary');
  return (
    <Chip label={t(`tags.${filter}`)} isSelected={isSelected} onPress={() => onChange(filter)} />
  );
}

const FilterChip = memo(FilterChipView);

function FilterChipsView({ entries, value, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('dictionary');
  const filters = useMemo(() => listFilters(entries), [entries]);
  return (
    <View role="radiogroup" aria-label={t('filters')} className="py-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="min-h-target gap-2 px-5"
      >
        <Deferred phase="mount">
          {filters.map(filter => (
            <FilterChip
              key={filter}
              filter={filter}
              isSelected={filter === value}
              onChange={onChange}
            />
          ))}
        </Deferred>
      </ScrollView>
    </View>
  );
}

export const FilterChips = memo(FilterChipsView);
