import { revokeSession } from '../api/auth';
import { createApiClient } from '../api/client';
import { isTransientError } from '../api/errors';
import type { Services } from '../services/Services';
import type { Session } from '../sync/runtime';

const STORAGE_KEY = 'pending-revocation';

type Revocation = Pick<Session, 'serverUrl' | 'token'>;

/** A session keeps its pushes until it is revoked, so an offline sign-out is repeated later. */
export function createSessionRevoker({ fetch, secureStorage }: Services) {
  const readEntry = () => secureStorage.getItem(STORAGE_KEY).catch(() => null);

  /** With serverUrl, a session on another server stays pending. */
  async function revokePendingSession(serverUrl?: string): Promise<void> {
    const entry = await readEntry();
    if (!entry) return;
    const revocation = JSON.parse(entry) as Revocation;
    if (serverUrl && serverUrl !== revocation.serverUrl) return;
    try {
      await revokeSession(createApiClient({ fetch, ...revocation }));
    } catch (error) {
      if (isTransientError(error)) return;
    }
    if ((await readEntry()) === entry) await secureStorage.removeItem(STORAGE_KEY);
  }

  /** Resolves without waiting for the server. */
  async function scheduleRevocation({ serverUrl, token }: Revocation): Promise<void> {
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ serverUrl, token }));
    void revokePendingSession();
  }

  return { scheduleRevocation, revokePendingSession };
}
