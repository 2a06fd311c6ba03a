import { TeamBubble } from './TeamBubble';
import { TeamBubbleRow } from './TeamBubbleRow';
import type { DisplayedTeamMessage } from './teamMessageAppearance';
import { useDeleteUnsentMessage } from '../../hooks/sync/useDeleteUnsentMessage';
import type { MenuAnchor } from '../../lib/menuPlacement';
import { DeleteMessageDialog } from '../thread/DeleteMessageDialog';
import type { MessageAction } from '../thread/MessageActionList';
import { MessageMenu } from '../thread/MessageMenu';

export type TeamOverlay = {
  type: 'menu' | 'deletion';
  displayed: DisplayedTeamMessage;
  anchor?: MenuAnchor;
  actions?: MessageAction[];
};

type Props = {
  overlay: TeamOverlay;
  openType: TeamOverlay['type'] | undefined;
  onClose: () => void;
};

export function TeamMessageOverlays({ overlay, openType, onClose }: Props) {
  const { displayed, anchor, actions = [] } = overlay;
  const { queueItem } = displayed.message;
  const deleteUnsentMessage = useDeleteUnsentMessage();

  return (
    <>
      <MessageMenu
        isOpen={openType === 'menu'}
        anchor={anchor}
        side={displayed.isOwn ? 'right' : 'left'}
        actions={actions}
        onClose={onClose}
      >
        <TeamBubbleRow {...displayed}>
          <TeamBubble {...displayed} />
        </TeamBubbleRow>
      </MessageMenu>
      <DeleteMessageDialog
        isOpen={openType === 'deletion'}
        onConfirm={() => queueItem && deleteUnsentMessage(queueItem.id)}
        onClose={onClose}
      />
    </>
  );
}
