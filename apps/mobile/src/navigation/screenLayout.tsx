/** Wraps each screen so that it ignores save changes while it is covered, and catches up on focus. */
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { SaveSubscriptionContext, useSave } from '../hooks/useSave';

function FocusedSaveSubscription({ children }: { children: ReactNode }): ReactElement {
  const save = useSave();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation.addListener('focus', listener);
      const removeSaveListener = save.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      return () => {
        removeFocusListener();
        removeSaveListener();
      };
    },
    [navigation, save],
  );
  return <SaveSubscriptionContext value={subscribe}>{children}</SaveSubscriptionContext>;
}

/** `freezeOnBlur` is not enough: the native stack keeps rendering the screen just under the top one. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <FocusedSaveSubscription>{children}</FocusedSaveSubscription>;
}
