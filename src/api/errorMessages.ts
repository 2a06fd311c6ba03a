import { ApiError, type ErrorCode, NetworkError } from './errors';
import { formatSentence } from '../lib/formatSentence';
import { TOO_SOON_MESSAGE } from '../lib/scheduling';

type ErrorMessage = string | ((parameters: Record<string, string>) => string);

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const messagesByCode: Partial<Record<ErrorCode, ErrorMessage>> = {
  already_claimed: ({ assignee_name }) => `${assignee_name} has already taken this conversation.`,
  appointment_not_upcoming: 'This appointment has already started, or is cancelled or done.',
  body_too_large: 'This is too large to send.',
  cannot_start_conversation: 'On this channel, the customer has to write first.',
  channel_rejected: ({ reason }) => formatSentence(`${reason}`),
  confirmation_window_closed:
    'The customer’s 24-hour window isn’t open at that time, and there is no approved “Appointment confirmation” template for this channel.',
  conflict: 'Someone else has just changed this. Please try again.',
  connection_archived: 'This channel is no longer connected.',
  customer_replied: 'The customer wrote again in the meantime.',
  duplicate_connection: 'This account is already connected.',
  duplicate_email: 'Someone already uses this e-mail address.',
  duplicate_name: 'This name is already in use.',
  duplicate_phone: ({ contact_name = 'A contact' }) => `${contact_name} already has this number.`,
  duplicate_shortcut: 'Another quick reply has this shortcut.',
  forbidden: 'Your role doesn’t allow this.',
  invalid_credentials: 'Invalid credentials. Please try again.',
  invalid_media: 'This file is damaged or mislabelled.',
  invalid_mention: 'Someone you mentioned can’t see this conversation.',
  invalid_phone: 'Enter a complete phone number, with its area code.',
  invalid_schedule: TOO_SOON_MESSAGE,
  invalid_template_values: 'This template has changed. Choose it again to fill it in.',
  last_admin: 'This is the only administrator. Make someone else an admin first.',
  last_stage: 'A pipeline needs at least one stage.',
  mail_not_configured: 'This server can’t send e-mail.',
  media_too_large: 'This file is too large to send.',
  message_not_editable: 'This message can’t be edited.',
  message_not_scheduled: 'This message has already been sent or cancelled.',
  no_conversation: 'Start a conversation with this contact first.',
  not_found: 'It was deleted, or you no longer have access to it.',
  note_is_internal: 'Internal notes can’t be shared with a customer.',
  rate_limited: 'Too many attempts. Please wait a few minutes.',
  reassign_forbidden: 'Only a supervisor can move a colleague’s conversation.',
  supervisor_required: 'Only a supervisor can do this for this contact.',
  team_channel_closed: 'This chat has been archived.',
  template_unavailable: 'This template is no longer approved.',
  text_too_long: ({ max_length }) => `This channel takes up to ${max_length} characters.`,
  unauthenticated: 'Your session has ended. Please sign in again.',
  unsupported_file_type: 'This channel doesn’t take this kind of file.',
  unsupported_message_type: 'This channel doesn’t take this kind of message.',
  user_disabled: 'User disabled. Ask your administrator to restore your access.',
  validation_error: 'Some of the details aren’t valid. Please check them.',
  weak_password: 'This password is too easy to guess.',
  window_closed: 'The 24-hour window has closed.',
  wrong_password: 'This isn’t your current password.',
};

/** The reason for a failed request, in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return 'Can’t reach the server. Check your connection.';
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  const message = messagesByCode[error.code] ?? FALLBACK_MESSAGE;
  return typeof message === 'string' ? message : message(error.parameters);
}
