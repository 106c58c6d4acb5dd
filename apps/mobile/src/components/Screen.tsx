/** The frame of a screen: safe areas, keyboard, a column that is centred on tablets, a footer. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view under the content. Holds the main action. */
  footer?: ReactNode;
  /** `scroll` pads its content. `fixed` does not, and suits a canvas or a FlatList. */
  layout?: 'scroll' | 'fixed';
  children: ReactNode;
}

export function Screen({ header, footer, layout = 'scroll', children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise remain as a gap above it.
      keyboardVerticalOffset={-padding.paddingBottom}
      className="flex-1 bg-page"
    >
      <View className="w-full max-w-content flex-1 self-center" style={padding}>
        {header}
        {layout === 'scroll' ? (
          <ScrollView
            className="flex-1"
            contentContainerClassName="grow gap-4 px-5 pb-5 pt-2"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-5 pb-3 pt-2">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
