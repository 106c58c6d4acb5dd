/** One row of a hairline list. With `onPress` it is a button and ends in a chevron. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ROW_CLASSES = 'min-h-row flex-row items-center gap-3 border-b border-line py-2.5';

interface RowProps {
  /** A string is set as the row's title; an element is shown as it is. */
  title: ReactNode;
  detail?: string;
  color?: ColorRole;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({ title, detail, color, leading, trailing, onPress }: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Typography variant="strong" color={color}>
            {title}
          </Typography>
        ) : (
          title
        )}
        {detail !== undefined && (
          <Typography variant="note" color="muted">
            {detail}
          </Typography>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Touchable feedback="dim" className={ROW_CLASSES} onPress={() => onPress()}>
      {content}
      <Icon source={ChevronRight} color="outline" />
    </Touchable>
  );
}
