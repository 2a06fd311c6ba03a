import { applyAppointmentEvent } from './appointmentEvents';
import { applyCollectionEvent } from './collectionEvents';
import { applyContactEvent } from './contactEvents';
import { applyConversationEvent } from './conversationEvents';
import { applyDealEvent } from './dealEvents';
import { applyReportEvent } from './reportEvents';
import { applyScheduledMessageEvent } from './scheduledMessageEvents';
import { applyTeamChatEvent } from './teamChatEvents';
import { applyThreadEvent } from './threadEvents';
import type { ChangeEvent } from '../../api/sync';
import type { CacheWriter } from '../cacheWriter';

/** Each handler sees every event, from the socket, a catch-up or a write, possibly more than once. */
export const eventHandlers: ((cache: CacheWriter, event: ChangeEvent) => void)[] = [
  applyAppointmentEvent,
  applyCollectionEvent,
  applyContactEvent,
  applyConversationEvent,
  applyDealEvent,
  applyReportEvent,
  applyScheduledMessageEvent,
  applyTeamChatEvent,
  applyThreadEvent,
];
