import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';

import { TeamBubble } from './TeamBubble';
import { TeamBubbleRow } from './TeamBubbleRow';
import { type DisplayedTeamMessage, formatSpokenLabel } from './teamMessageAppearance';
import type { TeamOverlay } from './TeamMessageOverlays';
import { useRuntime } from '../../hooks/session/useRuntime';
import { useOpenSource } from '../../hooks/teamChat/useOpenSource';
import type { MenuAnchor } from '../../lib/menuPlacement';
import { canDeleteItem } from '../../stores/outboundQueue';
import { getBubbleGap } from '../bubble/BubbleFrame';
import { copyText } from '../common/copyText';
import { AccessibleMessage } from '../thread/AccessibleMessage';
import { DeliveryNotice } from '../thread/DeliveryNotice';
import type { MessageAction } from '../thread/MessageActionList';
import { MessageGestures } from '../thread/MessageGestures';

type Props = DisplayedTeamMessage & { onOpenOverlay: (overlay: TeamOverlay) => void };

export const TeamMessageRow = memo(function TeamMessageRow({ onOpenOverlay, ...displayed }: Props) {
  const { body, media, source, queueItem } = displayed.message;
  const { sender } = useRuntime();
  const openSource = useOpenSource();
  const confirmDeletion = () => onOpenOverlay({ type: 'deletion', displayed });

  const actions: MessageAction[] = [];
  if (body) actions.push({ label: 'Copy', icon: Copy, onPress: () => void copyText(body) });
  if (source) {
    const onPress = () => openSource(source);
    actions.push({ label: 'Open conversation', icon: MessageCircle, onPress });
  }
  if (queueItem && canDeleteItem(queueItem)) {
    actions.push({ label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion });
  }

  function openMenu(anchor?: MenuAnchor): void {
    if (actions.length > 0) onOpenOverlay({ type: 'menu', displayed, anchor, actions });
  }

  return (
    <View style={{ marginBottom: getBubbleGap(displayed.isLastInRun) }}>
      <MessageGestures onLongPress={openMenu}>
        <TeamBubbleRow {...displayed}>
          <AccessibleMessage
            label={formatSpokenLabel(displayed)}
            text={body}
            actions={actions}
            hasControls={media !== null}
            onActivate={() => openMenu()}
          >
            <TeamBubble {...displayed} />
          </AccessibleMessage>
        </TeamBubbleRow>
      </MessageGestures>
      {queueItem && (
        <DeliveryNotice
          delivery={displayed.delivery}
          isLastInRun={displayed.isLastInRun}
          failureReason={queueItem.failureReason}
          onRetry={() => void sender.retryItem(queueItem)}
          onDelete={confirmDeletion}
        />
      )}
    </View>
  );
});
