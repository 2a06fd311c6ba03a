import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { Typography } from '../../ui/Typography';

export type CardStatusQuery = {
  data: unknown;
  isPaused: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

type Props = { query: CardStatusQuery; emptyMessage?: string };

/** Replaces one section of a screen while its query is empty, loading, offline or failed. */
export function StatusCard({ query, emptyMessage }: Props) {
  const hasData = query.data !== undefined;
  if (!hasData && query.error && !query.isPaused) {
    const action = { label: 'Try again', onPress: () => void query.refetch() };
    return <Notice hue="red" message={getErrorMessage(query.error)} action={action} />;
  }
  return (
    <Card>
      {hasData || query.isPaused ? (
        <Typography variant="secondary" color="textHint">
          {hasData ? emptyMessage : 'Loads when you’re back online'}
        </Typography>
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="60%" />
          <Skeleton width="35%" />
        </SkeletonGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
});
