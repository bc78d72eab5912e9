import {ThemeProvider} from '@shopify/restyle';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorState, Screen, ToastHost} from '@components';
import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {ContainerContext} from '@hooks/useContainer';
import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';
import {RootRoute} from '@routes/RootRoute';
import type {Services} from '@services';
import {getAppContainer} from '@store/createAppContainer';
import {themes} from '@theme/theme';

function ErrorFallback({resetErrorBoundary}: FallbackProps) {
  return (
    <Screen>
      <ErrorState onRetry={resetErrorBoundary} />
    </Screen>
  );
}

function ThemedApp() {
  const colorScheme = useAppColorScheme();
  const {device} = useServices();
  const {theme} = useSettings().settings;

  useEffect(() => device.applyTheme(theme), [device, theme]);

  return (
    <ThemeProvider theme={themes[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary FallbackComponent={ErrorFallback}>
        <RootRoute />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({services}: {services: Services}) {
  const container = getAppContainer(services);
  const {setPendingUrl} = container.linkStore.getState();

  // Each watch reports the launch URL, so it starts here, which only a new activity mounts again.
  useEffect(() => services.links.watchIncomingUrls(setPendingUrl), [services, setPendingUrl]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ContainerContext value={container}>
          <QueryClientProvider client={container.queryClient}>
            <I18nextProvider i18n={container.i18n}>
              <ThemedApp />
            </I18nextProvider>
          </QueryClientProvider>
        </ContainerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
