import { createContext } from 'react';

import { type Auth, loadAuth } from '../auth/auth';
import type { Services } from '../services/Services';
import { loadPreferences, type PreferencesStore } from '../stores/preferences';

/** Everything that lives as long as the app, whether or not a user is signed in. */
export type AppContextValue = { services: Services; preferences: PreferencesStore; auth: Auth };

export const AppContext = createContext<AppContextValue | undefined>(undefined);

export async function loadAppContext(services: Services): Promise<AppContextValue> {
  const preferences = await loadPreferences(services);
  return { services, preferences, auth: await loadAuth(services, preferences) };
}
