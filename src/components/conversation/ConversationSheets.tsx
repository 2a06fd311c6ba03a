import { useNavigation } from '@react-navigation/native';
import Forward from 'lucide-react-native/icons/forward';
import Layers from 'lucide-react-native/icons/layers';
import TagIcon from 'lucide-react-native/icons/tag';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import { HandOverSheets } from './HandOverSheets';
import { TagSheet } from './TagSheet';
import type { Conversation } from '../../api/conversations';
import { useConversationActions } from '../../hooks/conversation/useConversationActions';
import { type MenuAction, MenuSheet } from '../../ui/MenuSheet';

export type ConversationSheet = 'menu' | 'assign' | 'transfer' | 'tags';

type Props = {
  conversation: Conversation;
  openSheet: ConversationSheet | undefined;
  onOpenSheetChange: (sheet: ConversationSheet | undefined) => void;
  /** The menu's entries above and below the common ones. Undefined entries are left out. */
  leadingActions?: (MenuAction | undefined)[];
  trailingActions?: (MenuAction | undefined)[];
  onAccessLost?: () => void;
};

/** A conversation's menu and the pickers that it leads to. */
export function ConversationSheets({
  conversation,
  openSheet,
  onOpenSheetChange,
  leadingActions = [],
  trailingActions = [],
  onAccessLost,
}: Props) {
  const navigation = useNavigation();
  const { canReassign } = useConversationActions(conversation);
  const closeSheet = () => onOpenSheetChange(undefined);
  const permission = !canReassign && { isDisabled: true, subtitle: 'Needs a supervisor' };

  const commonActions: MenuAction[] = [
    {
      label: 'Assign',
      icon: UserRoundPlus,
      hue: 'blue',
      onPress: () => onOpenSheetChange('assign'),
      ...permission,
    },
    {
      label: 'Transfer queue',
      icon: Layers,
      hue: 'indigo',
      onPress: () => onOpenSheetChange('transfer'),
      ...permission,
    },
    {
      label: 'Forward conversation',
      icon: Forward,
      hue: 'cyan',
      onPress: () => navigation.navigate('ForwardConversation', { conversation }),
      ...permission,
    },
    { label: 'Tags', icon: TagIcon, hue: 'orange', onPress: () => onOpenSheetChange('tags') },
  ];
  const actions = [...leadingActions, ...commonActions, ...trailingActions];

  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={conversation.contact.name}
        actions={actions.filter((action) => action !== undefined)}
        onClose={closeSheet}
      />
      <HandOverSheets
        conversation={conversation}
        isAssignOpen={openSheet === 'assign'}
        isTransferOpen={openSheet === 'transfer'}
        onClose={closeSheet}
        onAccessLost={onAccessLost}
      />
      <TagSheet conversation={conversation} isOpen={openSheet === 'tags'} onClose={closeSheet} />
    </>
  );
}
