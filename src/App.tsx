import './i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { reloadEdits } from './api/offlineQueue';
import { queryClient } from './api/queryClient';
import { monitorReachability } from './api/reachability';
import { followStoredSession, restoreSession } from './api/session';
import { ConfirmationHost, ErrorBoundary, ToastHost } from './components';
import { Navigation } from './navigation/Navigation';
import { installPlatform, type Platform } from './platform';
import { loadPreferences } from './store/preferences';
import { createStyles, useTheme } from './theme';

async function loadStoredState(platform: Platform): Promise<void> {
  await installPlatform(platform);
  loadPreferences();
  await restoreSession();
}

function Content({ platform }: { platform: Platform }) {
  const [loading, setLoading] = useState<{ isDone: boolean; error?: unknown }>({
    isDone: false,
  });

  useEffect(() => {
    loadStoredState(platform).then(
      () => setLoading({ isDone: true }),
      error => setLoading({ isDone: false, error }),
    );
  }, [platform]);

  useEffect(
    () => (loading.isDone ? monitorReachability() : undefined),
    [loading.isDone],
  );

  useEffect(() => {
    if (loading.isDone) {
      return platform.subscribeToStorageChanges?.(() =>
        followStoredSession().then(reloadEdits),
      );
    }
  }, [platform, loading.isDone]);

  if (loading.error) {
    throw loading.error;
  }
  return loading.isDone && <Navigation />;
}

export function App({ platform }: { platform: Platform }) {
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary onError={platform.reportError}>
            <Content platform={platform} />
          </ErrorBoundary>
        </QueryClientProvider>
        <ConfirmationHost />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
