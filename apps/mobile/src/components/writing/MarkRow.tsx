/** The row of per-stroke marks under the paper. */
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getGlyph } from '../../data/glyphs';
import type { WritingSession } from '../../game/writing/session';
import { useTranslation } from '../../i18n/useTranslation';
import { Deferred } from '../Deferred';
import { Icon } from '../Icon';
import { Typography } from '../Typography';
import { getMarkStatus } from './markStatus';

/** More marks than this are drawn small, on up to two lines. */
const MAX_LARGE_MARK_COUNT = 10;

const APPEARANCES = {
  passed: { surface: 'bg-accent-tint', color: 'accent', icon: Check },
  noted: { surface: 'bg-reward-tint', color: 'reward-ink', icon: Minus },
  failed: { surface: 'bg-error', color: 'page', icon: X },
  missing: { surface: 'border-2 border-dashed border-error', color: 'error', icon: null },
  current: { surface: 'border-2 border-ink', color: 'ink', icon: null },
  pending: { surface: 'bg-inset', color: 'muted', icon: null },
} as const;

type RowStatus = keyof typeof APPEARANCES;

interface MarkProps {
  number: number;
  status: RowStatus;
  isSmall: boolean;
}

function MarkView({ number, status, isSmall }: MarkProps): ReactElement {
  const { t } = useTranslation('writing');
  const { surface, color, icon } = APPEARANCES[status];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`marks.${status}`, { number })}
      className={`items-center justify-center rounded-full ${isSmall ? 'h-4 w-4' : 'h-6 w-6'} ${surface}`}
    >
      {icon && <Icon source={icon} size="small" color={color} />}
      {!icon && !isSmall && (
        <Typography variant="badge" color={color} allowFontScaling={false}>
          {number}
        </Typography>
      )}
    </View>
  );
}

const Mark = memo(MarkView);

function listStatuses({ glyph, strokes, marks, miss, attempt }: WritingSession): RowStatus[] {
  const statuses: RowStatus[] = (miss ? [...marks, miss.mark] : marks).map(getMarkStatus);
  if (attempt) {
    attempt.grade.missingStrokeIndices.forEach(index => statuses.splice(index, 0, 'missing'));
    return statuses;
  }
  return getGlyph(glyph).strokes.map(
    (_, index) => statuses[index] ?? (index === strokes.length ? 'current' : 'pending'),
  );
}

export function MarkRow({ session }: { session: WritingSession }): ReactElement {
  const statuses = listStatuses(session);
  const isSmall = statuses.length > MAX_LARGE_MARK_COUNT;
  return (
    <View
      className={`h-10 flex-row flex-wrap content-center justify-center ${isSmall ? 'gap-0.5' : 'gap-1'}`}
    >
      <Deferred phase="mount">
        {statuses.map((status, index) => (
          <Mark key={index} number={index + 1} status={status} isSmall={isSmall} />
        ))}
      </Deferred>
    </View>
  );
}
