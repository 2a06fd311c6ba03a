import { useCurrentUser } from './useCurrentUser';
import type { Schemas } from '../../api/types';
import { useEnqueueOperation, useQueueItems } from '../sync/useOutboundQueue';

type Availability = Schemas['Availability'];

export function useAvailability() {
  const user = useCurrentUser();
  const enqueueOperation = useEnqueueOperation();
  const queuedChange = useQueueItems('availability')
    .filter((item) => item.type === 'setAvailability')
    .at(-1);

  const setAvailability = (availability: Availability) =>
    void enqueueOperation({ type: 'setAvailability', payload: { availability } });

  return [queuedChange?.payload.availability ?? user.availability, setAvailability] as const;
}
