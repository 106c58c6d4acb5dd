/** The notebook: the first clean writing of each character beside the best. */
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IncrementalList } from '../../components/IncrementalList';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Typography } from '../../components/Typography';
import { listGlyphCharacters } from '../../data/glyphs';
import { useSave, useSaveSelector } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import { ContinueButton } from './components/ContinueButton';
import { NotebookRow } from './components/NotebookRow';

function renderRow({ item }: ListRenderItemInfo<string>): ReactElement {
  return <NotebookRow glyph={item} />;
}

export function NotebookScreen(): ReactElement {
  const { t } = useTranslation('writingHub');
  // Keys only: the ink itself is read by the rows that are on screen.
  const writtenGlyphs = useSave().getKeys('glyphInk');
  const writtenCount = useSaveSelector(save => save.getKeys('glyphInk').size);
  const header = (
    <TopBar leading="back" title={t('notebook.title')}>
      {writtenCount > 0 && (
        <Typography variant="note" color="muted">
          {t('glyphCount', { count: writtenCount })}
        </Typography>
      )}
    </TopBar>
  );
  if (writtenCount === 0) {
    return (
      <Screen header={header} footer={<ContinueButton />}>
        <EmptyState
          icon={BookOpenText}
          title={t('notebook.emptyTitle')}
          message={t('notebook.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="fixed" header={header}>
      <IncrementalList
        data={listGlyphCharacters().filter(glyph => writtenGlyphs.has(glyph))}
        keyExtractor={glyph => glyph}
        renderItem={renderRow}
        initialCount={1}
        visibleCount={4}
        contentContainerClassName="px-5 pb-5"
      />
    </Screen>
  );
}
