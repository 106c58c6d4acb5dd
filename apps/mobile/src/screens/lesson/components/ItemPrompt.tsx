/** Names the character being taught, and speaks it: a kana alone, a kanji inside a known word. */
import type { ReactElement } from 'react';
import { SpokenPrompt } from '../../../components/glyph/SpokenPrompt';
import { GlyphPrompt } from '../../../components/writing/GlyphPrompt';
import type { Item } from '../../../data/types';
import { listTeachingWords } from '../../../game/lesson/material';
import { useTable } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

export function ItemPrompt({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('lesson');
  const items = useTable('items');
  const word = item.kind === 'kanji' ? listTeachingWords(item, items).at(0) : undefined;
  if (!word) {
    return <GlyphPrompt glyph={item.jp} isCompact={false} />;
  }
  return (
    <SpokenPrompt
      title={item.meanings.join(', ')}
      detail={t('usage', { spelling: word.jp, romaji: word.romaji })}
      clipPath={word.audio}
      illustration={item.illustration}
    />
  );
}
