import type { Schemas } from '../../api/types';

/** Agents see both kinds of WhatsApp connection as one channel. */
export const channelKinds = {
  whatsapp_official: 'whatsapp',
  whatsapp_direct: 'whatsapp',
  instagram: 'instagram',
  messenger: 'messenger',
  webchat: 'webchat',
} as const satisfies Record<Schemas['Channel'], string>;
