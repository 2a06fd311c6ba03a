import type { Contact } from '../../api/contacts';
import type { Schemas } from '../../api/types';
import { channelKinds } from '../common/channels';

type ContactHandle = { channel: Schemas['Channel']; text: string };

/** Both kinds of WhatsApp connection report the same handle, which is listed once. */
export function getContactHandles(contact: Contact): ContactHandle[] {
  const handles = Object.entries(contact.channel_handles).map(
    ([channel, text]) => ({ channel, text }) as ContactHandle,
  );
  const getKey = ({ channel, text }: ContactHandle) => channelKinds[channel] + text;
  return [...new Map(handles.map((handle) => [getKey(handle), handle])).values()];
}

export function formatContactAddress(contact: Contact): string {
  return contact.formatted_phone ?? getContactHandles(contact)[0]?.text ?? 'No phone number';
}
