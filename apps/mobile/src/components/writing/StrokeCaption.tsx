/** Names a stroke of the model and says how it ends. */
import type { ReactElement } from 'react';
import { getGlyph } from '../../data/glyphs';
import { useTranslation } from '../../i18n/useTranslation';
import { TeacherNote } from './TeacherNote';

interface StrokeCaptionProps {
  glyph: string;
  strokeIndex: number;
}

export function StrokeCaption({ glyph, strokeIndex }: StrokeCaptionProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { strokes } = getGlyph(glyph);
  return (
    <TeacherNote
      title={t('strokePosition', { number: strokeIndex + 1, total: strokes.length })}
      detail={t(`endings.${strokes[strokeIndex].ending}`)}
    />
  );
}
