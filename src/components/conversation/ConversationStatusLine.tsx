import CircleUser from 'lucide-react-native/icons/circle-user';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';

import type { ConversationSheet } from './ConversationSheets';
import { HeaderPicker } from './HeaderPicker';
import { ReplyWindowLabel } from './ReplyWindowLabel';
import type { Conversation } from '../../api/conversations';
import { useConversationActions } from '../../hooks/conversation/useConversationActions';
import { useQueues } from '../../hooks/directory/useDirectory';
import { useShortNames } from '../../hooks/directory/useShortNames';
import { spacing } from '../../theme/tokens';

type Props = { conversation: Conversation; onOpenSheet: (sheet: ConversationSheet) => void };

export function ConversationStatusLine({ conversation, onOpenSheet }: Props) {
  const { canReassign } = useConversationActions(conversation);
  const assigneeName = useShortNames()[conversation.assignee_id ?? ''];
  const queue = useQueues().find(({ id }) => id === conversation.queue_id);

  return (
    <View style={styles.line}>
      <View style={styles.pickers}>
        <HeaderPicker
          label="Assignee"
          value={assigneeName ?? 'Unassigned'}
          icon={CircleUser}
          isReadOnly={!canReassign}
          onPress={() => onOpenSheet('assign')}
        />
        <HeaderPicker
          label="Queue"
          value={queue?.name ?? 'No queue'}
          icon={Layers}
          isReadOnly={!canReassign}
          onPress={() => onOpenSheet('transfer')}
        />
      </View>
      <ReplyWindowLabel conversation={conversation} variant="header" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  pickers: { flex: 1, flexDirection: 'row', gap: spacing.md },
});
