/** Finds a kana or kanji by its character, reading, romaji or meaning. */
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { GlyphGrid } from '../../components/glyph/GlyphGrid';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import { prepareGlyphSearch, searchGlyphs } from '../../game/search/glyphSearch';
import { useTranslation } from '../../i18n/useTranslation';
import { PracticeCell } from './components/PracticeCell';

function SearchResultsView({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('writingHub');
  const sections = useMemo(() => {
    const cells = query === '' ? [] : searchGlyphs(query);
    return cells.length > 0 ? [{ title: t('glyphCount', { count: cells.length }), cells }] : [];
  }, [query, t]);
  if (sections.length > 0) {
    return <GlyphGrid key={query} sections={sections} Cell={PracticeCell} />;
  }
  const isBlank = query === '';
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={isBlank ? Search : SearchX}
        title={t(isBlank ? 'search.blankTitle' : 'search.noMatchTitle')}
        message={t('search.hint')}
      />
    </ScrollView>
  );
}

const SearchResults = memo(SearchResultsView);

export function GlyphSearchScreen(): ReactElement {
  const { t } = useTranslation('writingHub');
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());

  useEffect(() => {
    prepareGlyphSearch();
  }, []);

  const header = (
    <TopBar leading="back">
      <SearchField
        autoFocus
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={input}
        onChangeText={setInput}
      />
    </TopBar>
  );
  return (
    <Screen layout="fixed" header={header}>
      <SearchResults query={query} />
    </Screen>
  );
}
