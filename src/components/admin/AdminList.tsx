import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type AdminListProps, type AdminTab, adminTabs } from './adminTabs';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { filterBySearch } from '../../lib/filterBySearch';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { QueryFallback } from '../common/QueryFallback';

const OFFLINE_MESSAGE = 'Changes in Team admin need a connection.';

export type AdminListSource<Item> = AdminListProps & {
  tab: AdminTab;
  query: UseQueryResult<Item[]>;
};

type Props<Item> = AdminListSource<Item> & { children: (matches: Item[]) => ReactNode };

/** One tab of Team admin, with its loading, empty and no-match states. */
export function AdminList<Item extends { name: string; email?: string }>({
  tab,
  query,
  search,
  children,
}: Props<Item>) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { noun, icon, description, formRoute } = adminTabs[tab];

  if (!query.data) return <QueryFallback query={query} variant="cards" />;
  if (query.data.length === 0) {
    const action = {
      label: `Add a ${noun}`,
      icon: Plus,
      onPress: () => navigation.navigate(formRoute),
    };
    return (
      <EmptyView
        icon={icon}
        title={`No ${tab} yet`}
        message={isOnline ? description : OFFLINE_MESSAGE}
        action={isOnline ? action : undefined}
      />
    );
  }

  const matches = filterBySearch(query.data, search, ({ name, email = '' }) => `${name} ${email}`);
  if (matches.length === 0) {
    return (
      <EmptyView icon={SearchX} title="No matches" message={`No ${noun} matches your search.`} />
    );
  }

  return (
    <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {!isOnline && <Notice hue="orange" icon={WifiOff} message={OFFLINE_MESSAGE} />}
      {children(matches)}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
