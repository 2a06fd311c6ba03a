import { createStore } from 'zustand';

import { createSessionStorage } from './sessionStorage';
import { createSession, revokeSession } from '../api/auth';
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

  /** The queue and drafts stay on the phone, under keys that only the same user loads. */
  async function handleSessionError(sessionError: ApiError): Promise<void> {
    const runtime = stopRuntime();
    await Promise.all([runtime?.cache.clearCache(), runtime?.mediaLibrary.clearCache()]);
    await sessionStorage.removeSession();
    store.setState({ runtime: undefined, sessionError });
  }

  async function signIn(credentials: Schemas['LoginRequest']): Promise<void> {
    const { serverUrl } = preferences.getState();
    const client = createApiClient({ fetch: services.fetch, serverUrl });
    const session = { serverUrl, ...(await createSession(client, credentials)) };
    await sessionStorage.writeSession(session);
    await startSession(session);
  }

  async function signOut(): Promise<void> {
    const runtime = stopRuntime();
    if (!runtime) return;
    // Signing out works offline too. The server's session then expires unused.
    revokeSession(runtime.client).catch(() => undefined);
    await runtime.eraseStoredData();
    await sessionStorage.removeSession();
    store.setState({ runtime: undefined });
  }

  const storedSession = await sessionStorage.readSession();
  if (storedSession) await startSession(storedSession);

  return { store, signIn, signOut, stopRuntime };
}
