import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { AppErrorPage } from '@/components/states/AppErrorPage';
import { ThemeProvider } from '@/design-system';
import { i18n } from '@/i18n';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { usePreferencesStore } from '@/stores/preferences';

function RenderErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <AppErrorPage error={error} onRetry={resetErrorBoundary} />;
}

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const { theme, uiLanguage } = usePreferencesStore();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => services.appearance.applyTheme(theme), [services, theme]);
  useLayoutEffect(() => void i18n.changeLanguage(uiLanguage), [uiLanguage]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider scheme={scheme} surface="canvas">
                <SystemBars style={scheme === 'dark' ? 'light' : 'dark'} />
                <ErrorBoundary FallbackComponent={RenderErrorFallback}>{children}</ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
