import { StyleSheet, View } from 'react-native';

import { DeleteMessageDialog } from './DeleteMessageDialog';
import { DeliveredTextSheet } from './DeliveredTextSheet';
import { EmojiPickerSheet } from './EmojiPickerSheet';
import { canReferToMessage, getMessageActions } from './messageActions';
import { MessageMenu } from './MessageMenu';
import { QuickReactions } from './QuickReactions';
import { ReactionsSheet } from './ReactionsSheet';
import type { Conversation } from '../../api/conversations';
import { type MessageOverlay, useThreadContext } from '../../hooks/thread/useThreadContext';
import { bubbleRowStyles } from '../bubble/BubbleFrame';
import { getBubbleSide } from '../bubble/messageAppearance';
import { MessageBubble } from '../bubble/MessageBubble';
import { RescheduleSheet } from '../scheduled/RescheduleSheet';

type Props = {
  conversation: Conversation;
  overlay: MessageOverlay;
  openType: MessageOverlay['type'] | undefined;
  onClose: () => void;
};

export function MessageOverlays({ conversation, overlay, openType, onClose }: Props) {
  const thread = useThreadContext();
  const { type, anchor, ...displayed } = overlay;
  const { message } = displayed;
  const side = getBubbleSide(message);

  function setReaction(emoji: string | null): void {
    thread.setReaction(message, emoji);
    onClose();
  }

  const quickReactions = canReferToMessage(message) && (
    <QuickReactions
      value={message.reactions.find(({ user_id }) => user_id === thread.userId)?.emoji}
      onChange={setReaction}
      onMorePress={() => thread.openOverlay({ ...overlay, type: 'emojiPicker' })}
    />
  );

  return (
    <>
      <MessageMenu
        isOpen={openType === 'menu'}
        anchor={anchor}
        side={side}
        reactions={quickReactions}
        actions={getMessageActions(displayed, thread)}
        onClose={onClose}
      >
        <View style={bubbleRowStyles[side]}>
          <View style={styles.bubble}>
            <MessageBubble {...displayed} />
          </View>
        </View>
      </MessageMenu>
      <EmojiPickerSheet
        isOpen={openType === 'emojiPicker'}
        onSelect={setReaction}
        onClose={onClose}
      />
      <ReactionsSheet
        isOpen={openType === 'reactions'}
        conversation={conversation}
        message={message}
        onRemove={() => setReaction(null)}
        onClose={onClose}
      />
      <DeliveredTextSheet
        isOpen={openType === 'deliveredText'}
        message={message}
        contactName={conversation.contact.name}
        onClose={onClose}
      />
      <RescheduleSheet
        isOpen={openType === 'sendTime'}
        message={message}
        conversation={conversation}
        onClose={onClose}
      />
      <DeleteMessageDialog
        isOpen={openType === 'deletion'}
        onConfirm={() => thread.deleteMessage(message)}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%' },
});
