import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps } from 'react';

import { metaGuides } from './metaGuides';
import { type Connection, reconnectAccount } from '../../api/connections';
import { hasErrorCode } from '../../api/errors';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { formatSentence } from '../../lib/formatSentence';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'hue' | 'size' | 'style'> & {
  connection: Connection;
};

/** Tries the stored credentials, and asks for new ones only if Meta refuses them. */
export function ReconnectButton({ connection, ...buttonProps }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mutation = useServerMutation((client) => reconnectAccount(client, connection.id));

  // The new status unmounts this button, after which the callbacks of mutate() would not run.
  async function startReconnect(): Promise<void> {
    try {
      showResult(await mutation.mutateAsync());
    } catch (error) {
      if (metaGuides[connection.channel] && hasErrorCode(error, 'channel_rejected')) {
        navigation.navigate('ConnectionCredentials', {
          connection,
          reason: error.parameters.reason,
        });
      } else {
        showErrorToast('Not reconnected', error);
      }
    }
  }

  function showResult({ id, label, status, error }: Connection): void {
    const detail = error ? formatSentence(error) : undefined;
    if (status === 'pending') navigation.navigate('Connection', { connectionId: id });
    else if (status === 'connected') showToast({ tone: 'success', title: `${label} reconnected` });
    else showToast({ tone: 'error', title: 'Not reconnected', detail });
  }

  return (
    <Button
      {...buttonProps}
      label={isOnline ? 'Reconnect' : 'Needs a connection'}
      icon={RefreshCw}
      isBusy={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() => void startReconnect()}
    />
  );
}
