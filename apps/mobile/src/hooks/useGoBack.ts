/** Closes the calling screen, and never the one underneath it. */
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // `goBack` closes whichever screen is on top, so two presses before a render would close two.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
