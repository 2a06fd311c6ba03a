import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Unsubscribe } from './Services';

export function subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is briefly inactive under a system dialog or the app switcher.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

export function subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  // isInternetReachable is false on a LAN without internet, where the server can still be reachable.
  const reportState = (state: NetworkState) => listener(state.isConnected !== false);
  const readState = () => void getNetworkStateAsync().then(reportState);

  readState();
  const subscription = addNetworkStateListener(reportState);
  // A suspended app receives no change events.
  const unsubscribeFromAppState = subscribeToAppState(readState);
  return () => {
    subscription.remove();
    unsubscribeFromAppState();
  };
}
