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

const EMPTY_MESSAGE = 'None yet. Save the answers you give every day, then type / to use them.';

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
  const isEmpty = query.data?.length === 0;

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
      isFullHeight={!isEmpty}
      isOpen={isOpen}
      title="Quick replies"
      header={
        !isEmpty && (
          <SearchField placeholder="Search quick replies" value={search} onChangeText={setSearch} />
        )
      }
      footer={
        <Button
          label={isEmpty ? 'Add the first one' : 'Manage quick replies'}
          variant={isEmpty ? 'primary' : 'tint'}
          onPress={() =>
            closeWithAction(() => navigation.navigate(isEmpty ? 'QuickReplyForm' : 'QuickReplies'))
          }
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
          <StatusCard query={query} emptyMessage={isEmpty ? EMPTY_MESSAGE : 'No matches'} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm },
  status: { paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
