import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { TeamBubble } from './TeamBubble';
import { TeamBubbleRow } from './TeamBubbleRow';
import type { DisplayedTeamMessage } from './teamMessageAppearance';
import { useDeleteUnsentMessage } from '../../hooks/sync/useDeleteUnsentMessage';
import type { MenuAnchor } from '../../lib/menuPlacement';
import { Dialog } from '../../ui/Dialog';
import type { MenuAction } from '../thread/MenuActionList';
import { MessageMenu } from '../thread/MessageMenu';

export type TeamOverlay = {
  type: 'menu' | 'deletion';
  displayed: DisplayedTeamMessage;
  anchor?: MenuAnchor;
  actions?: MenuAction[];
};

/** Each new `overlay` object opens once, and stays set while it closes. */
type Props = { overlay: TeamOverlay };

export function TeamMessageOverlays({ overlay }: Props) {
  const { displayed, anchor, actions = [] } = overlay;
  const { queueItem } = displayed.message;
  const deleteUnsentMessage = useDeleteUnsentMessage();
  const [closedOverlay, setClosedOverlay] = useState<TeamOverlay>();
  const openType = overlay === closedOverlay ? undefined : overlay.type;
  const closeOverlay = () => setClosedOverlay(overlay);

  return (
    <>
      <MessageMenu
        isOpen={openType === 'menu'}
        anchor={anchor}
        side={displayed.isOwn ? 'right' : 'left'}
        actions={actions}
        onClose={closeOverlay}
      >
        <TeamBubbleRow {...displayed}>
          <TeamBubble {...displayed} />
        </TeamBubbleRow>
      </MessageMenu>
      <Dialog
        isDestructive
        isOpen={openType === 'deletion'}
        icon={Trash}
        title="Delete this message?"
        message="It won’t be sent. This can’t be undone."
        confirmLabel="Delete"
        onConfirm={() => queueItem && deleteUnsentMessage(queueItem.id)}
        onClose={closeOverlay}
      />
    </>
  );
}
