import type { TeamMessage } from '../../api/teamChat';
import type { Schemas } from '../../api/types';
import type { User } from '../../api/users';
import { capitalizeText } from '../../lib/capitalizeText';
import { roleLabels } from '../common/roles';

const sourcePrefixes: Record<Schemas['Direction'], string> = {
  in: 'Forwarded from',
  out: 'Forwarded reply to',
  note: 'Forwarded note on',
};

export function formatSource({ direction, contact_name }: Schemas['ForwardSource']): string {
  return `${sourcePrefixes[direction]} ${contact_name}`;
}

export function formatRoleAndPresence({ role, availability }: User): string {
  return `${roleLabels[role]} · ${capitalizeText(availability)}`;
}

/** The message in the form that formatMessagePreview takes. */
export function buildPreviewContent({ body, media, is_erased }: TeamMessage) {
  return {
    type: media?.type ?? 'text',
    body,
    file_name: media?.file_name,
    duration_ms: media?.duration_ms,
    is_deleted: is_erased,
  } as const;
}
