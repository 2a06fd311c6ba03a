import TagIcon from 'lucide-react-native/icons/tag';

import type { Conversation } from '../../api/conversations';
import { useConversationActions } from '../../hooks/conversation/useConversationActions';
import { useTags } from '../../hooks/directory/useDirectory';
import { getSwatchHue } from '../../theme/swatches';
import { OptionSheet } from '../../ui/OptionSheet';

type Props = { conversation: Conversation; isOpen: boolean; onClose: () => void };

export function TagSheet({ conversation, ...sheetProps }: Props) {
  const { setTag } = useConversationActions(conversation);
  const options = useTags().map((tag) => ({
    value: tag.id,
    label: tag.name,
    icon: TagIcon,
    hue: getSwatchHue(tag.color),
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title="Tags"
      emptyMessage="No tags yet. An administrator can add them in Team admin."
      options={options}
      values={conversation.tag_ids}
      onSelect={(tagId) => void setTag(tagId, !conversation.tag_ids.includes(tagId))}
    />
  );
}
