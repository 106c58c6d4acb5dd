/** The sound or meaning of the character to write. A kana is spoken when it comes up. */
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { SpokenPrompt } from '../glyph/SpokenPrompt';
import { findGlyphItem } from '../../data/items';
import { describeGlyph } from './describeGlyph';

interface GlyphPromptProps {
  glyph: string;
  /** Fits the top bar. */
  isCompact: boolean;
}

export function GlyphPrompt({ glyph, isCompact }: GlyphPromptProps): ReactElement {
  const { t } = useTranslation('writing');
  const { title, detail } = describeGlyph(t, glyph);
  const item = findGlyphItem(glyph);
  const clipPath = item?.kind === 'kana' ? item.audio : null;
  return <SpokenPrompt title={title} detail={detail} clipPath={clipPath} isCompact={isCompact} />;
}
