import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import ContactRound from 'lucide-react-native/icons/contact-round';

import { useQuickActions } from './useQuickActions';
import type { Conversation } from '../../api/conversations';
import type { MenuAction } from '../../ui/MenuSheet';

/** The entries that the header's menu has below the common ones. */
export function useHeaderMenuActions(conversation: Conversation): (MenuAction | undefined)[] {
  const navigation = useNavigation();
  const { markUnread, resolveWithoutRating } = useQuickActions(conversation);
  const { contact } = conversation;

  return [
    {
      label: 'Open contact',
      icon: ContactRound,
      onPress: () => navigation.navigate('Contact', { contactId: contact.id }),
    },
    {
      label: 'Create deal',
      icon: CircleDollarSign,
      hue: 'green',
      onPress: () => navigation.navigate('DealForm', { contact }),
    },
    {
      label: 'Book appointment',
      icon: CalendarPlus,
      hue: 'indigo',
      onPress: () => navigation.navigate('AppointmentForm', { contact }),
    },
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
