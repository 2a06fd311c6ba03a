import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';

import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { EmptyView } from '../../ui/EmptyView';

export function NoProfessionalsView() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const action = {
    label: 'Add a professional',
    icon: Plus,
    onPress: () => navigation.navigate('ProfessionalForm'),
  };

  return (
    <EmptyView
      icon={Calendar}
      title="No professionals yet"
      message={
        isAdmin
          ? 'Add the people your customers book appointments with.'
          : 'Ask an administrator to add the people your customers book appointments with.'
      }
      action={isAdmin ? action : undefined}
    />
  );
}
