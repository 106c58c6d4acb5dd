/** Shows the current toast under the top bar, clear of the main action, until it times out. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastMessage } from '../store/toast';
import { SHADOWS, SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { Typography } from './Typography';

const TONES = {
  success: { icon: CircleCheck, durationMs: 2500 },
  error: { icon: CircleAlert, durationMs: 6000 },
};

export function ToastHost(): ReactElement | null {
  const { message } = useToastMessage();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(dismissToast, TONES[message.tone].durationMs);
    return () => clearTimeout(timeout);
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-5 pt-2"
      style={{ top: insets.top + SIZES.row }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-button bg-ink px-4 py-3"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon source={TONES[message.tone].icon} color="page" />
        <Typography variant="label" color="page" className="shrink">
          {message.text}
        </Typography>
      </View>
    </View>
  );
}
