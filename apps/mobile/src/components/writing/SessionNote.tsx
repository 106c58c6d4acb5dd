/** What the teacher says during a session: the latest fault, or what to write next. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getGlyph } from '../../data/glyphs';
import { findLatestFault, type WritingSession } from '../../game/writing/session';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../i18n/useTranslation';
import { ICON_SIZES, SIZES } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { describeTip } from './describeTip';
import { ModelGlyph } from './ModelGlyph';
import { StrokeCaption } from './StrokeCaption';
import { TeacherNote } from './TeacherNote';

export function SessionNote({ session }: { session: WritingSession }): ReactElement {
  const { t } = useTranslation('teacher');
  const palette = usePalette();
  const modelSize = useIsCompact() ? ICON_SIZES.large : SIZES.target;
  const { glyph, level, strokes, miss } = session;
  const fault = findLatestFault(session);

  if (fault) {
    const { title, detail } = describeTip(t, glyph, fault);
    const advice = miss ? t('afterMiss') : t('afterFormNote');
    return (
      <TeacherNote title={title} detail={detail ?? advice} color={miss ? 'error' : 'ink'}>
        {fault.kind === 'look-alike' && (
          <View className="flex-row gap-1">
            <ModelGlyph glyph={fault.character} size={modelSize} color={palette.error} />
            <ModelGlyph glyph={glyph} size={modelSize} />
          </View>
        )}
      </TeacherNote>
    );
  }
  const count = getGlyph(glyph).strokes.length;
  if (level === 'memory') {
    return <TeacherNote title={t('fromMemory')} detail={t('strokeCount', { count })} />;
  }
  return <StrokeCaption glyph={glyph} strokeIndex={Math.min(strokes.length, count - 1)} />;
}
