/** A kana chart with a column for each vowel. Each row is also a practice set. */
import Brush from 'lucide-react-native/icons/brush';
import { useMemo, type ReactElement } from 'react';
import { GlyphGrid } from '../../../components/glyph/GlyphGrid';
import { IconButton } from '../../../components/IconButton';
import { KANA_COLUMN_COUNT, listKanaSections, type Syllabary } from '../../../game/writing/charts';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useTranslation } from '../../../i18n/useTranslation';
import { PracticeCell } from './PracticeCell';
import { WrittenCount } from './WrittenCount';

function PracticeRowButton({ glyphs }: { glyphs: string[] }): ReactElement {
  const { t } = useTranslation('writingHub');
  const navigation = useStackNavigation();
  const [glyph] = glyphs;
  return (
    <IconButton
      icon={Brush}
      color="muted"
      label={t('kana.practiceRow', { glyph })}
      onPress={() => navigation.navigate('Practice', { glyphs, title: t('kana.row', { glyph }) })}
    />
  );
}

export function KanaChart({ script }: { script: Syllabary }): ReactElement {
  const { t } = useTranslation('writingHub');
  const sections = useMemo(
    () => listKanaSections(script).map(({ name, cells }) => ({ title: t(`kana.${name}`), cells })),
    [script, t],
  );
  return (
    <GlyphGrid
      sections={sections}
      columnCount={KANA_COLUMN_COUNT}
      Cell={PracticeCell}
      SectionDetail={WrittenCount}
      RowAction={PracticeRowButton}
    />
  );
}
