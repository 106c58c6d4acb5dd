/** A failure that stays on screen until the player acts on it. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

export function ErrorNotice({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" className="flex-row items-center gap-2.5 rounded-input bg-error-tint p-3">
      <Icon source={CircleAlert} color="error" />
      <Typography variant="label" color="error" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
