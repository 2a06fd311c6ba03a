import { createStore } from 'zustand';

import { createSessionRevoker } from './sessionRevoker';
import { createSessionStorage } from './sessionStorage';
import { createSession } from '../api/auth';
import { createApiClient } from '../api/client';
import type { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { Services } from '../services/Services';
import type { PreferencesStore } from '../stores/preferences';
import { type Runtime, type Session, startRuntime } from '../sync/runtime';

type AuthState = {
  runtime?: Runtime;
  /** Why the server ended the last session. */
  sessionError?: ApiError;
};

export type Auth = Awaited<ReturnType<typeof loadAuth>>;

export async function loadAuth(services: Services, preferences: PreferencesStore) {
  const store = createStore<AuthState>(() => ({}));
  const sessionStorage = createSessionStorage(services);
  const revoker = createSessionRevoker(services);
  let controller = new AbortController();

  async function startSession(session: Session): Promise<void> {
    controller = new AbortController();
    const runtime = await startRuntime({
      session,
      services,
      preferences,
      signal: controller.signal,
      onSessionError: (error) => void handleSessionError(error),
    });
    store.setState({ runtime, sessionError: undefined });
  }

  function stopRuntime(): Runtime | undefined {
    controller.abort();
    return store.getState().runtime;
  }

  function clearNotifications(): void {
    void services.push.dismissNotifications();
    void services.push.setBadgeCount(0);
  }

  /** The queue and drafts stay on the phone, under keys that only the same user loads. */
  async function handleSessionError(sessionError: ApiError): Promise<void> {
    const runtime = stopRuntime();
    await Promise.all([runtime?.cache.clearCache(), runtime?.mediaLibrary.clearCache()]);
    await sessionStorage.removeSession();
    store.setState({ runtime: undefined, sessionError });
    clearNotifications();
  }

  async function signIn(credentials: Schemas['LoginRequest']): Promise<void> {
    const { serverUrl } = preferences.getState();
    // A later revocation would set the user to Away again.
    await revoker.revokePendingSession(serverUrl);
    const client = createApiClient({ fetch: services.fetch, serverUrl });
    const session = { serverUrl, ...(await createSession(client, credentials)) };
    await sessionStorage.writeSession(session);
    await startSession(session);
  }

  async function signOut(): Promise<void> {
    const runtime = stopRuntime();
    if (!runtime) return;
    await revoker.scheduleRevocation(runtime.session);
    await runtime.eraseStoredData();
    await sessionStorage.removeSession();
    store.setState({ runtime: undefined });
    clearNotifications();
  }

  services.subscribeToNetwork((isConnected) => {
    if (isConnected) void revoker.revokePendingSession();
  });
  const storedSession = await sessionStorage.readSession();
  if (storedSession) await startSession(storedSession);

  return { store, signIn, signOut, stopRuntime };
}
