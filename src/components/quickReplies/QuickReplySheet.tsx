import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuickReplyRow } from './QuickReplyRow';
import type { QuickReply } from '../../api/quickReplies';
import { useQuickReplies } from '../../hooks/quickReplies/useQuickReplies';
import { searchQuickReplies } from '../../lib/quickReplies';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { useDeferredAction } from '../../ui/useDeferredAction';
import { StatusCard } from '../common/StatusCard';

type Props = {
  isOpen: boolean;
  replies: QuickReply[];
  onSelect: (reply: QuickReply) => void;
  onClose: () => void;
};

export function QuickReplySheet({ isOpen, replies, onSelect, onClose }: Props) {
  const navigation = useNavigation();
  const query = useQuickReplies();
  const [search, setSearch] = useState('');
  const { deferAction, runDeferredAction } = useDeferredAction();
  const matches = isOpen ? searchQuickReplies(replies, search) : [];

  function closeWithAction(action: () => void): void {
    deferAction(action);
    onClose();
  }

  function handleClosed(): void {
    setSearch('');
    runDeferredAction();
  }

  return (
    <Sheet
      isFlush
      isFullHeight
      isOpen={isOpen}
      title="Quick replies"
      header={
        <SearchField placeholder="Search quick replies" value={search} onChangeText={setSearch} />
      }
      footer={
        <Button
          label="Manage quick replies"
          variant="tint"
          onPress={() => closeWithAction(() => navigation.navigate('QuickReplies'))}
        />
      }
      onClose={onClose}
      onClosed={handleClosed}
    >
      <View style={matches.length > 0 ? styles.list : styles.status}>
        {matches.map((reply) => (
          <QuickReplyRow
            key={reply.id}
            reply={reply}
            lineCount={3}
            onSelect={() => closeWithAction(() => onSelect(reply))}
          />
        ))}
        {matches.length === 0 && (
          <StatusCard
            query={query}
            emptyMessage={replies.length > 0 ? 'No matches' : 'No quick replies yet'}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm },
  status: { paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
