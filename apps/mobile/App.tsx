/** The providers and the root navigator. Each entry point hands in its own services. */
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './src/api/queryClient';
import { AudioProvider } from './src/components/AudioProvider';
import { ToastHost } from './src/components/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import { createI18n } from './src/i18n';
import { pickLocale } from './src/i18n/locales';
import { TranslationProvider } from './src/i18n/TranslationProvider';
import { BackgroundTasks } from './src/navigation/BackgroundTasks';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SaveGate } from './src/navigation/SaveGate';
import { SyncQuestionHost } from './src/screens/account/SyncQuestionHost';
import { CrashBoundary } from './src/screens/recovery/CrashBoundary';
import type { Services } from './src/services';
import { ThemeScope } from './src/theme/ThemeScope';

export function App({ services }: { services: Services }): ReactElement {
  const [i18n] = useState(() => createI18n(pickLocale(services.deviceLanguages)));
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';

  useEffect(() => {
    services.hideSplash();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <TranslationProvider i18n={i18n}>
            <ThemeScope>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <CrashBoundary>
                <QueryClientProvider client={queryClient}>
                  <SaveGate>
                    {/* A screen's crash must not reopen the save while a sync is writing to it. */}
                    <CrashBoundary>
                      <AudioProvider>
                        <BackgroundTasks />
                        <RootNavigator />
                        <SyncQuestionHost />
                      </AudioProvider>
                    </CrashBoundary>
                  </SaveGate>
                </QueryClientProvider>
              </CrashBoundary>
              <ToastHost />
            </ThemeScope>
          </TranslationProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
