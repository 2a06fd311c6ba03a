import { isGif, MAX_FILE_SIZE_BYTES, type Media, type MediaRule } from '../../api/media';
import { formatFileSize } from '../../lib/formatFileSize';

const mediaLabels: Record<Media['type'], string> = {
  image: 'Photo',
  video: 'Video',
  audio: 'Voice message',
  sticker: 'Sticker',
  document: 'Document',
};

export type MessagePart = { text: string; media?: Media };

export function getMediaLabel(media: Media): string {
  return (media.type === 'document' && media.file_name) || mediaLabels[media.type];
}

/** Why the attachment cannot be sent, in the user's words. Without `rules`, it stays in the team. */
export function getAttachmentError(media: Media, rules?: MediaRule[]): string | undefined {
  const label = getMediaLabel(media);
  const rule = rules?.find(({ type }) => type === media.type);
  // The server converts every other type to fit the channel.
  const documentRule = media.type === 'document' ? rule : undefined;
  const maxSizeBytes = Math.min(MAX_FILE_SIZE_BYTES, documentRule?.max_size_bytes ?? Infinity);
  // The server types every text format as text/plain.
  const mimeType = media.mime_type.replace(/^text\/.*/, 'text/plain');

  if (media.size_bytes === 0) return `${label} is empty.`;
  if (media.size_bytes !== null && media.size_bytes > maxSizeBytes) {
    return `${label} is over the ${formatFileSize(maxSizeBytes)} limit.`;
  }
  if ((rules && !rule) || documentRule?.mime_types?.includes(mimeType) === false) {
    return `${label} is a kind of file that this channel doesn’t take.`;
  }
  return undefined;
}

/** What the attachment loses when the server converts it for the channel, in the user's words. */
export function getAttachmentWarning(media: Media, rules?: MediaRule[]): string | undefined {
  const rule = rules?.find(({ type }) => type === media.type);
  if (!rule || !isGif(media)) return undefined;
  const isConverted =
    rule.mime_types?.includes(media.mime_type) === false ||
    (media.size_bytes ?? 0) > rule.max_size_bytes;
  return isConverted ? 'This channel shows a GIF as a still photo.' : undefined;
}

/** One message per attachment. The text captions the first that can take it, or goes before them. */
export function splitIntoMessages(
  text: string,
  attachments: Media[],
  maxCaptionLength = Infinity,
): MessagePart[] {
  const canTakeCaption = ({ type }: Media) => type !== 'audio' && type !== 'sticker';
  const captioned = text.length <= maxCaptionLength ? attachments.find(canTakeCaption) : undefined;
  const parts = attachments.map((media) => ({ text: media === captioned ? text : '', media }));
  return text && !captioned ? [{ text }, ...parts] : parts;
}
