import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';

import { useConnections } from '../../hooks/directory/useDirectory';
import { iconSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { AvailabilityChip } from '../common/AvailabilityChip';

export function InboxActions() {
  const navigation = useNavigation();
  const hasConnections = useConnections().length > 0;

  return (
    <>
      <AvailabilityChip />
      {hasConnections && (
        <IconButton
          icon={SquarePen}
          iconSize={iconSize.lg}
          label="New conversation"
          variant="primary"
          onPress={() => navigation.navigate('NewConversation')}
        />
      )}
    </>
  );
}
