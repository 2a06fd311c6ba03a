import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { StyleSheet, View } from 'react-native';

import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';
import { NextPageFooter } from '../common/NextPageFooter';

type Props = { query: UseInfiniteQueryResult; isLongestWaitFirst: boolean };

export function ConversationListFooter({ query, isLongestWaitFirst }: Props) {
  if (query.hasNextPage) return <NextPageFooter query={query} />;
  if (!isLongestWaitFirst) return null;
  return (
    <View style={styles.footer}>
      <Icon icon={ArrowDownWideNarrow} size={iconSize.sm} />
      <Typography variant="caption" color="textHint">
        Longest wait first
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    minHeight: controlSize.header,
  },
});
