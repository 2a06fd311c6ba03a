import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/formatCount';

export function describeDeletion(preview: Schemas['ContactDeletionPreview']): string {
  const countsByNoun = {
    conversation: preview.conversation_count,
    message: preview.message_count,
    'scheduled message': preview.scheduled_message_count,
    deal: preview.deal_count,
    appointment: preview.appointment_count,
  };
  const recordList = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
  return [
    recordList && `This also deletes ${recordList} for your whole team.`,
    preview.message_count > 0 && 'Photos and files go with their messages.',
    'It can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}
