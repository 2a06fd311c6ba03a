import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';

import { RootNavigator } from './navigation/RootNavigator';
import { type AppContextValue, loadAppContext } from './providers/AppContext';
import { AppProviders } from './providers/AppProviders';
import type { Services } from './services/Services';
import { fonts } from './theme/fonts';

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  // Android can mount the root component again in the same process. The context is loaded once.
  const contextPromise = loadAppContext(services);

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(fonts);
    const [context, setContext] = useState<AppContextValue>();
    const isReady = context !== undefined && (areFontsLoaded || fontError !== null);

    useEffect(() => void contextPromise.then(setContext), []);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <AppProviders context={context}>
        <RootNavigator />
      </AppProviders>
    );
  };
}
