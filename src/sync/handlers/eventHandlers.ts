import type { ChangeEvent } from '../../api/sync';
import type { CacheWriter } from '../cacheWriter';
import { applyAppointmentEvent } from './appointmentEvents';
import { applyCollectionEvent } from './collectionEvents';
import { applyConversationEvent } from './conversationEvents';
import { applyThreadEvent } from './threadEvents';

/** Each handler sees every event, from the socket, a catch-up or a write, possibly more than once. */
export const eventHandlers: ((cache: CacheWriter, event: ChangeEvent) => void)[] = [
  applyAppointmentEvent,
  applyCollectionEvent,
  applyConversationEvent,
  applyThreadEvent,
];
