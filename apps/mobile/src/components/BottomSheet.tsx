/** A sheet for a decision or a detail. It is open while it is mounted. */
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasOpenModal, useModalRegistration } from '../hooks/useOpenModals';
import { useTranslation } from '../i18n/useTranslation';
import { activateGuard } from '../store/doubleTapGuard';
import { ThemeScope } from '../theme/ThemeScope';
import { MOTION } from '../theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** Not the Modal's own fade: on iOS, a Modal that opens while another fades out blocks all touches. */
const FADE_IN_STYLE: CSSStyle<ViewStyle> = {
  flex: 1,
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: MOTION.shortMs,
};

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

function SheetModal({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  // A second tap would otherwise close a sheet as it opens, or land behind one as it closes.
  useLayoutEffect(() => {
    activateGuard();
    return activateGuard;
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={FADE_IN_STYLE}>
        <ThemeScope>
          <DoubleTapGuard>
            <KeyboardAvoidingView behavior="padding" className="flex-1 bg-backdrop">
              <Pressable
                aria-hidden
                tabIndex={-1}
                className="min-h-target grow"
                style={{ marginTop: insets.top }}
                onPress={() => onClose()}
              />
              <View
                className="w-full max-w-content shrink self-center rounded-t-sheet bg-raised"
                style={{ paddingBottom: insets.bottom }}
              >
                <View className="flex-row items-center gap-2 pl-5 pr-3 pt-3">
                  <Typography role="heading" variant="subtitle" className="flex-1 py-2">
                    {title}
                  </Typography>
                  <IconButton icon={X} label={t('close')} color="muted" onPress={() => onClose()} />
                </View>
                <ScrollView
                  contentContainerClassName="gap-3 px-5 pb-5 pt-1"
                  keyboardShouldPersistTaps="handled"
                >
                  {children}
                </ScrollView>
              </View>
            </KeyboardAvoidingView>
          </DoubleTapGuard>
        </ThemeScope>
      </Animated.View>
    </Modal>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  useModalRegistration(true);
  return <SheetModal {...props} />;
}

/** For a sheet that can arrive at any time. It is hidden while another sheet or a dropdown is open. */
export function DeferredSheet(props: BottomSheetProps): ReactElement | null {
  return useHasOpenModal() ? null : <SheetModal {...props} />;
}
