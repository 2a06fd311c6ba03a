import { fakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeMediaServices } from './fakeMediaServices';
import type { FakeServer } from './fakeServer/createFakeServer';
import { createMemoryStorage } from './memoryStorage';
import { createFakePush } from '../dev/fakePush';
import { type AppContextValue, loadAppContext } from '../src/providers/AppContext';
import type { Services } from '../src/services/Services';
import { PhoneStyledTextInput } from '../src/services/styledTextInput';
import type { Runtime } from '../src/sync/runtime';

export type FakePhone = ReturnType<typeof createFakePhone>;

const runningApps = new Set<AppContextValue>();

afterEach(() => runningApps.forEach(stopApp));

function stopApp(context: AppContextValue): void {
  context.auth.stopRuntime()?.queryClient.clear();
  runningApps.delete(context);
}

/** A device whose storage outlives the app, so that a test can kill and launch the app. */
export function createFakePhone(server: FakeServer, serviceOverrides: Partial<Services> = {}) {
  const storage = createMemoryStorage();
  const media = createFakeMediaServices(server);
  const push = createFakePush({ token: 'device-token', isForeground: () => isAppInForeground });
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const appStateListeners = new Set<(isForeground: boolean) => void>();
  let hasNetwork = true;
  let isAppInForeground = true;
  let context: AppContextValue | undefined;

  const services: Services = {
    defaultServerUrl: 'https://ansero.test',
    fetch: server.fetch,
    openSocket: server.socket.openSocket,
    storage,
    secureStorage: createMemoryStorage(),
    dateTimePicker: fakeDateTimePicker,
    push: push.service,
    StyledTextInput: PhoneStyledTextInput,
    subscribeToNetwork: (listener) => {
      listener(hasNetwork);
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    subscribeToAppState: (listener) => {
      appStateListeners.add(listener);
      return () => appStateListeners.delete(listener);
    },
    shareText: () => Promise.resolve(),
    subscribeToLinks: () => () => undefined,
    setNativeColorScheme: () => undefined,
    ...media.services,
    ...serviceOverrides,
  };

  /** Kills the app first if it is running. */
  async function launchApp(): Promise<AppContextValue> {
    if (context) stopApp(context);
    context = await loadAppContext(services);
    runningApps.add(context);
    return context;
  }

  async function launchSignedIn(): Promise<AppContextValue & { runtime: Runtime }> {
    const { auth, ...appContext } = await launchApp();
    if (!auth.store.getState().runtime) {
      await auth.signIn({ email: server.data.user.email, password: 'password' });
    }
    const { runtime } = auth.store.getState();
    if (!runtime) throw new Error('signIn resolved without a runtime');
    await runtime.catchUp();
    return { ...appContext, auth, runtime };
  }

  return {
    storage,
    media,
    push,
    launchApp,
    launchSignedIn,
    setAirplaneMode: (isOn: boolean) => {
      hasNetwork = !isOn;
      if (hasNetwork) server.setReachable(true);
      networkListeners.forEach((listener) => listener(hasNetwork));
      if (!hasNetwork) server.setReachable(false);
    },
    setForeground: (isForeground: boolean) => {
      isAppInForeground = isForeground;
      appStateListeners.forEach((listener) => listener(isForeground));
    },
  };
}
