import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppContext, type AppContextValue } from './AppContext';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { ToastHost } from '../ui/ToastHost';

type Props = { context: AppContextValue; children: ReactNode };

export function AppProviders({ context, children }: Props) {
  const theme = useStore(context.preferences, (preferences) => preferences.theme);

  useEffect(() => context.services.setNativeColorScheme(theme), [context, theme]);

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider preference={theme}>
              <ErrorBoundary>{children}</ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
