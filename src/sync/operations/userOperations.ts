import { defineOperation } from './defineOperation';
import type { Schemas } from '../../api/types';

export const userOperations = {
  setAvailability: defineOperation<Schemas['AvailabilityUpdate']>({
    actionLabel: 'change your availability',
    getPartition: () => 'availability',
    send: async (client, body) => {
      await client.PUT('/me/availability', { body });
    },
  }),
};
