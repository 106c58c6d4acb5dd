/** A scrolling lesson step with its buttons under it. */
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Typography } from '../../../components/Typography';

interface StepLayoutProps {
  /** Shown above the title. */
  illustration?: ReactNode;
  title?: string;
  message?: string;
  /** For a step with little content. */
  isCentered?: boolean;
  /** Keeps the end in view as content is added. */
  isScrolledToEnd?: boolean;
  actions: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  illustration,
  title,
  message,
  isCentered = false,
  isScrolledToEnd = false,
  actions,
  children,
}: StepLayoutProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const textAlignment = isCentered ? 'text-center' : '';
  return (
    <>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        className="flex-1"
        contentContainerClassName={`grow gap-4 px-5 pb-4 pt-1 ${isCentered ? 'justify-center' : ''}`}
        onContentSizeChange={() =>
          isScrolledToEnd && scrollView.current?.scrollToEnd({ animated: false })
        }
      >
        {illustration}
        {title !== undefined && (
          <View className="gap-1">
            <Typography role="heading" variant="title" className={textAlignment}>
              {title}
            </Typography>
            {message !== undefined && (
              <Typography color="muted" className={textAlignment}>
                {message}
              </Typography>
            )}
          </View>
        )}
        {children}
      </ScrollView>
      <View className="gap-1 px-5 pb-3 pt-2">{actions}</View>
    </>
  );
}
