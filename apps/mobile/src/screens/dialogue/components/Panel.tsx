/** The contents of the sheet under the stage, with the step's main action kept in view. */
import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface PanelProps {
  footer?: ReactNode;
  /** `scroll` pads its content. `fixed` does not, and suits a canvas. */
  layout?: 'scroll' | 'fixed';
  /** The panel scrolls back to its top when this changes. */
  scrollKey?: number;
  children: ReactNode;
}

export function Panel({
  footer,
  layout = 'scroll',
  scrollKey,
  children,
}: PanelProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const previousScrollKey = useRef(scrollKey);
  useEffect(() => {
    if (previousScrollKey.current !== scrollKey) {
      previousScrollKey.current = scrollKey;
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [scrollKey]);
  return (
    <>
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          className="flex-1"
          contentContainerClassName="grow gap-3 px-5 py-3"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        // A tall footer, such as four cards in large text, scrolls instead of covering the content.
        <ScrollView
          alwaysBounceVertical={false}
          className="max-h-[73%] shrink-0 grow-0"
          contentContainerClassName="gap-2 px-5 pb-3 pt-1"
        >
          {footer}
        </ScrollView>
      ) : null}
    </>
  );
}
