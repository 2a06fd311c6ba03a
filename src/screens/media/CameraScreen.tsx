import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { Viewfinder } from '../../components/media/Viewfinder';
import { useServices } from '../../hooks/session/useAppContext';
import { EmptyView } from '../../ui/EmptyView';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<{ draftKey: string }>;

export function CameraScreen({ route }: Props) {
  const navigation = useNavigation();
  const services = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasError, setHasError] = useState(false);
  const closeScreen = () => navigation.goBack();

  // The user may come back from the system settings.
  useEffect(
    () => services.subscribeToAppState((isForeground) => isForeground && void refreshPermission()),
    [services, refreshPermission],
  );

  if (permission?.granted && !hasError) {
    return (
      <Viewfinder
        draftKey={route.params.draftKey}
        onClose={closeScreen}
        onError={() => setHasError(true)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader variant="close" title="Camera" onBack={closeScreen} />
      {hasError && (
        <EmptyView
          icon={CameraOff}
          title="The camera didn’t start"
          message="Another app may be using it."
          action={{ label: 'Try again', onPress: () => setHasError(false) }}
        />
      )}
      {permission?.granted === false && !hasError && (
        <EmptyView
          icon={CameraOff}
          title="The camera is off"
          message="To take photos and videos, let Ansero use the camera. Your gallery still works."
          action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      )}
    </Screen>
  );
}
