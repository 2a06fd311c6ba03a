import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NoProfessionalsView } from './NoProfessionalsView';
import { useProfessionalsQuery } from '../../hooks/agenda/useProfessionalsQuery';
import { spacing } from '../../theme/tokens';
import { Notice } from '../../ui/Notice';
import { QueryFallback } from '../common/QueryFallback';

type Props = { query: UseQueryResult; isEmpty: boolean; children: ReactNode };

/** Replaces `children` while the week has not loaded, or while nobody can be booked. */
export function WeekFallback({ query, isEmpty, children }: Props) {
  const { data: professionals } = useProfessionalsQuery();
  const hasOnlyQueuedChanges = !query.data && query.isPaused && !isEmpty;

  if (!query.data && !hasOnlyQueuedChanges) return <QueryFallback query={query} variant="cards" />;
  if (isEmpty && professionals?.length === 0) return <NoProfessionalsView />;
  return (
    <>
      {hasOnlyQueuedChanges && (
        <Notice
          hue="orange"
          icon={WifiOff}
          message="This week isn’t saved on this phone, so only your own changes are shown."
          style={styles.notice}
        />
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
