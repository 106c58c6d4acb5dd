/** Fills a screen that has nothing to show, or has failed, and says what to do next. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-inset">
        <Icon source={icon} size="large" />
      </View>
      <Typography role="heading" variant="subtitle" className="text-center">
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="muted" className="text-center">
          {message}
        </Typography>
      )}
      {children ? <View className="gap-2 self-stretch pt-3">{children}</View> : null}
    </View>
  );
}
