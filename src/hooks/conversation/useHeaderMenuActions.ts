import { useNavigation } from '@react-navigation/native';

import { useQuickActions } from './useQuickActions';
import type { Conversation } from '../../api/conversations';
import type { MenuAction } from '../../ui/MenuSheet';

/** The entries that the header's menu has below the common ones. */
export function useHeaderMenuActions(conversation: Conversation): (MenuAction | undefined)[] {
  const navigation = useNavigation();
  const { markUnread, resolveWithoutRating } = useQuickActions(conversation);

  return [
    markUnread && {
      ...markUnread,
      // A conversation on screen would be marked read again at once.
      onPress: () => {
        navigation.goBack();
        markUnread.onPress();
      },
    },
    resolveWithoutRating,
  ];
}
