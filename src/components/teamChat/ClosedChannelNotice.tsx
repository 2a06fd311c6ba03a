import Archive from 'lucide-react-native/icons/archive';

import type { TeamChannel } from '../../hooks/teamChat/teamChannels';
import { Notice } from '../../ui/Notice';
import { useCopyDraftAction } from '../thread/useCopyDraftAction';

type Props = { channel: TeamChannel };

export function ClosedChannelNotice({ channel: { key, name, colleague } }: Props) {
  const action = useCopyDraftAction(key);
  const reason = colleague ? `${name}’s account is disabled` : `The ${name} queue was deleted`;
  const message = `${reason}. You can still read this chat.`;
  return <Notice hue="orange" icon={Archive} message={message} action={action} />;
}
