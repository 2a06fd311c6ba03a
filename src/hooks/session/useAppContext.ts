import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext, type AppContextValue } from '../../providers/AppContext';
import type { Services } from '../../services/Services';
import type { Preferences } from '../../stores/preferences';

export function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) throw new Error('useAppContext must be called inside AppProviders');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function usePreference<Key extends keyof Preferences>(key: Key) {
  const { preferences } = useAppContext();
  const value = useStore(preferences, (state) => state[key]);
  const setValue = (newValue: Preferences[Key]) => preferences.setState({ [key]: newValue });
  return [value, setValue] as const;
}
