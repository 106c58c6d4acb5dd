/** How many of `glyphs` the player has written cleanly. */
import type { ReactElement } from 'react';
import { Typography } from '../../../components/Typography';
import { useSaveSelector } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

export function WrittenCount({ glyphs }: { glyphs: string[] }): ReactElement {
  const { t } = useTranslation('writingHub');
  const writtenCount = useSaveSelector(
    save => glyphs.filter(glyph => save.getKeys('glyphInk').has(glyph)).length,
  );
  return (
    <Typography variant="note" color="muted">
      {t('writtenCount', { written: writtenCount, total: glyphs.length })}
    </Typography>
  );
}
