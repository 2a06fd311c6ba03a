import { Linking } from 'react-native';

import type { Services } from './Services';

/** Delivers each link once. The latest one that arrives without a listener waits for the next. */
export function createLinkSubscriber(): Services['subscribeToLinks'] {
  let currentListener: ((url: string) => void) | undefined;
  let pendingUrl: string | undefined;

  function deliverUrl(url: string | null | undefined): void {
    if (!url) return;
    pendingUrl = currentListener ? undefined : url;
    currentListener?.(url);
  }

  void Linking.getInitialURL().then(deliverUrl);
  Linking.addEventListener('url', ({ url }) => deliverUrl(url));

  return (listener) => {
    currentListener = listener;
    deliverUrl(pendingUrl);
    return () => {
      currentListener = undefined;
    };
  };
}
