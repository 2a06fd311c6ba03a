import Activity from 'lucide-react-native/icons/activity';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { NO_QUEUE_WARNING } from './DefaultQueueField';
import type { Connection } from '../../api/connections';
import { useQueues } from '../../hooks/directory/useDirectory';
import { formatListTime } from '../../lib/formatListTime';
import { CardRow } from '../../ui/CardRow';
import { Notice } from '../../ui/Notice';
import { Typography } from '../../ui/Typography';
import { CardSection } from '../common/CardSection';

type Props = { connection: Connection; onEdit?: () => void };

export function ConnectionDetails({ connection, onEdit }: Props) {
  const queue = useQueues().find(({ id }) => id === connection.default_queue_id);
  const { last_event_at, allowed_origins } = connection;

  return (
    <>
      {connection.default_queue_id === null && (
        <Notice
          hue="orange"
          icon={TriangleAlert}
          title="No default queue"
          message={NO_QUEUE_WARNING}
          action={onEdit && { label: 'Choose', onPress: onEdit }}
        />
      )}
      <CardSection title="Details">
        <CardRow
          icon={Activity}
          hue="green"
          title="Last event"
          value={last_event_at ? formatListTime(last_event_at) : 'None yet'}
        />
        <CardRow
          icon={Layers}
          hue="cyan"
          title="Default queue"
          value={queue?.name ?? 'None'}
          hasDivider
        />
        <CardRow
          icon={Star}
          hue="orange"
          title="Ask for ratings"
          value={connection.is_rating_enabled ? 'On' : 'Off'}
          hasDivider
        />
        {allowed_origins.length > 0 && (
          <CardRow icon={Globe} hue="indigo" title="Websites" hasDivider>
            <Typography variant="caption" color="textHint">
              {allowed_origins.join('\n')}
            </Typography>
          </CardRow>
        )}
      </CardSection>
    </>
  );
}
