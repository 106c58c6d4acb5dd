/** What the teacher says: one line, and a detail under it. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { ColorRole } from '../../theme/tokens';
import { Typography } from '../Typography';

export interface Remark {
  title: string;
  detail?: string;
}

interface TeacherNoteProps extends Remark {
  color?: ColorRole;
  /** Shown above the title, or before it on a short screen. */
  children?: ReactNode;
}

export function TeacherNote({ title, detail, color, children }: TeacherNoteProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View className="gap-0.5">
      <View className={`items-center justify-center ${isCompact ? 'flex-row gap-2' : 'gap-1'}`}>
        {children}
        <Typography
          variant={isCompact ? 'strong' : 'subtitle'}
          color={color}
          className="shrink text-center"
        >
          {title}
        </Typography>
      </View>
      {detail !== undefined && (
        <Typography variant={isCompact ? 'note' : 'body'} color="muted" className="text-center">
          {detail}
        </Typography>
      )}
    </View>
  );
}
