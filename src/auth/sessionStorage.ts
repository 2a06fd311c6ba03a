import type { Services } from '../services/Services';
import { createEntryStorage } from '../stores/entryStorage';
import type { Session } from '../sync/runtime';

const TOKEN_KEY = 'session-token';
const ENTRY_KEY = 'session';

/** Secure storage holds only the token: it limits value sizes, and on iOS it survives a reinstall. */
export function createSessionStorage({ storage, secureStorage }: Services) {
  const entries = createEntryStorage<Omit<Session, 'token'>>(storage, 'device/');

  return {
    async readSession(): Promise<Session | undefined> {
      const entry = await entries.readEntry(ENTRY_KEY);
      // Android cannot decrypt a value that was restored from another phone's backup.
      const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
      return entry && token ? { ...entry.value, token } : undefined;
    },

    async writeSession({ token, ...details }: Session): Promise<void> {
      await secureStorage.setItem(TOKEN_KEY, token);
      await entries.writeEntry(ENTRY_KEY, details);
    },

    async removeSession(): Promise<void> {
      await entries.removeEntry(ENTRY_KEY);
      await secureStorage.removeItem(TOKEN_KEY);
    },
  };
}
