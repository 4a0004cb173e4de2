import '~/theme/global.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '~/hooks/useAdapters';
import { AppNavigation } from '~/navigation/AppNavigation';
import type { Adapters } from '~/platform/adapters';
import { ContentGate } from '~/screens/contentInstall/ContentGate';
import { AppearanceGate } from '~/screens/startup/AppearanceGate';
import { CrashScreen } from '~/screens/startup/StartupErrorScreen';
import { UserDatabaseGate } from '~/screens/startup/UserDatabaseGate';

// Queries read local databases: they need no network, and only a write makes them stale.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function App({ adapters }: { adapters: Adapters }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <SafeAreaProvider>
              <AppearanceGate>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <UserDatabaseGate>
                    <ContentGate>
                      <AppNavigation />
                    </ContentGate>
                  </UserDatabaseGate>
                </ErrorBoundary>
              </AppearanceGate>
            </SafeAreaProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
