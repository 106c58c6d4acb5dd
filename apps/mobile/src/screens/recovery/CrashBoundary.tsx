/** Reports a render error, and shows CrashScreen in place of its children. */
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../hooks/useServices';
import { CrashScreen } from './CrashScreen';

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReporter.reportError(error, 'render')}
    >
      {children}
    </ErrorBoundary>
  );
}
