import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createFakePhone } from './fakePhone';
import type { FakeServer } from './fakeServer/createFakeServer';
import { SyncBanner } from '../src/components/sync/SyncBanner';
import { AppProviders } from '../src/providers/AppProviders';
import { RuntimeProvider } from '../src/providers/RuntimeProvider';
import { HeaderBannerContext } from '../src/ui/HeaderBannerContext';

const Stack = createNativeStackNavigator();

/** Renders one screen or component, signed in, as the second screen of a stack. */
export async function renderSignedIn(
  element: ReactElement,
  server: FakeServer,
  phone = createFakePhone(server),
) {
  const context = await phone.launchSignedIn();
  await renderAsync(
    <AppProviders context={context}>
      <RuntimeProvider runtime={context.runtime}>
        <HeaderBannerContext value={<SyncBanner />}>
          <NavigationContainer
            initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">{() => null}</Stack.Screen>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </HeaderBannerContext>
      </RuntimeProvider>
    </AppProviders>,
  );
  return { ...context, phone };
}
