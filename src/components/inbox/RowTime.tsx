import { millisecondsInMinute } from 'date-fns/constants';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { Conversation } from '../../api/conversations';
import { useNow } from '../../hooks/common/useNow';
import { formatTimeSpan } from '../../lib/formatTimeSpan';
import type { Hue } from '../../theme/colors';
import { StatusLabel } from '../../ui/StatusLabel';
import { LastMessageTime } from '../common/LastMessageTime';

const WARNING_WAIT_MS = 5 * millisecondsInMinute;
const CRITICAL_WAIT_MS = 15 * millisecondsInMinute;

type Props = { conversation: Conversation; showsWait: boolean };

export function RowTime({ conversation, showsWait }: Props) {
  const nowMs = useNow();

  if (showsWait && conversation.waiting_since) {
    const waitMs = nowMs - Date.parse(conversation.waiting_since);
    const label = `Waiting ${formatTimeSpan(waitMs)}`;
    return <StatusLabel label={label} icon={Hourglass} hue={getWaitHue(waitMs)} />;
  }

  return <LastMessageTime time={conversation.last_message_at} isUnread={conversation.unread > 0} />;
}

function getWaitHue(waitMs: number): Hue {
  if (waitMs >= CRITICAL_WAIT_MS) return 'red';
  return waitMs >= WARNING_WAIT_MS ? 'orange' : 'gray';
}
