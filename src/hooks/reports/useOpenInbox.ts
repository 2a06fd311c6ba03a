import { useNavigation } from '@react-navigation/native';

import type { RequestedQuery } from '../inbox/useInboxQuery';

export function useOpenInbox(): (query: RequestedQuery) => void {
  const navigation = useNavigation();
  // The Inbox applies each query object once, so a repeated press needs a new one.
  return (query) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Inbox', params: { query: { ...query } } },
      { pop: true },
    );
}
