import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { useAssigneeOptions, useQueueOptions } from './handOverOptions';
import type { Conversation } from '../../api/conversations';
import { type HandOverTarget, useHandOver } from '../../hooks/conversation/useHandOver';
import { IconTile } from '../../ui/IconTile';
import type { Option } from '../../ui/OptionRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { useDeferredAction } from '../../ui/useDeferredAction';

const unassignOption: Option<null> = {
  value: null,
  label: 'Unassign',
  subtitle: 'Return it to the queue',
  leading: <IconTile icon={UserRoundX} hue="gray" shape="circle" size={40} />,
};

type Props = {
  conversation: Conversation;
  isAssignOpen: boolean;
  isTransferOpen: boolean;
  onClose: () => void;
  onAccessLost?: () => void;
};

export function HandOverSheets({ conversation, onClose, onAccessLost, ...props }: Props) {
  const assigneeOptions = useAssigneeOptions(conversation);
  const queueOptions = useQueueOptions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const handOverConversation = useHandOver(conversation, (hasAccess) => {
    if (!hasAccess) onAccessLost?.();
  });
  const assigneeId = conversation.status === 'open' ? conversation.assignee_id : undefined;

  // A hand-over can remove the screen, which must not happen under a sheet that is still closing.
  function selectTarget(target: HandOverTarget): void {
    deferAction(() => void handOverConversation(target));
  }

  return (
    <>
      <OptionSheet<string | null>
        isOpen={props.isAssignOpen}
        title="Assign to"
        subtitle="They are notified and find it under Mine"
        options={assigneeId ? [...assigneeOptions, unassignOption] : assigneeOptions}
        value={assigneeId}
        onSelect={(id) => id !== assigneeId && selectTarget({ assignee_id: id })}
        onClose={onClose}
        onClosed={runDeferredAction}
      />
      <OptionSheet
        isOpen={props.isTransferOpen}
        title="Transfer to"
        subtitle="It waits there until someone takes it"
        emptyMessage="Your company has no queues yet."
        options={queueOptions}
        value={conversation.queue_id}
        onSelect={(id) => id !== conversation.queue_id && selectTarget({ queue_id: id })}
        onClose={onClose}
        onClosed={runDeferredAction}
      />
    </>
  );
}
