import { ColorSchemeContext } from '@shared/theme/usePalette';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './crashes/CrashScreen';
import { ServiceProviders, type RuntimeProps } from './ServiceProviders';

/** Wraps the content of a root view in the providers and the error boundary. */
export function AppShell({ runtime, children }: RuntimeProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServiceProviders runtime={runtime}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={runtime.crashReporter.reportError}
            >
              {children}
            </ErrorBoundary>
          </ColorSchemeContext>
        </ServiceProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
