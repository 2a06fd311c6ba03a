import { createStore, type StoreApi } from 'zustand';

import { createEntryStorage } from './entryStorage';
import type { Services } from '../services/Services';

const ENTRY_KEY = 'preferences';

/** Settings of this phone, whoever is signed in. */
export type Preferences = {
  serverUrl: string;
  theme: 'system' | 'light' | 'dark';
  cacheLimitMb: number;
  areNotificationsEnabled: boolean;
  wasPushPermissionRequested: boolean;
  /** Android reports the tap that launched the app again when it is reopened from Recents. */
  openedNotificationIds: string[];
};

export type PreferencesStore = StoreApi<Preferences>;

export async function loadPreferences(services: Services): Promise<PreferencesStore> {
  const storage = createEntryStorage<Partial<Preferences>>(services.storage, 'device/');
  const entry = await storage.readEntry(ENTRY_KEY);
  const store = createStore<Preferences>(() => ({
    serverUrl: services.defaultServerUrl,
    theme: 'system',
    cacheLimitMb: 10,
    areNotificationsEnabled: true,
    wasPushPermissionRequested: false,
    openedNotificationIds: [],
    ...entry?.value,
  }));
  store.subscribe((preferences) => void storage.writeEntry(ENTRY_KEY, preferences));
  return store;
}
