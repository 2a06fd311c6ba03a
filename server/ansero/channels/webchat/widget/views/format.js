/** @import { Quote } from '../types' */

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

/** @type {Partial<Record<Quote['type'], string>>} */
const TYPE_NAMES = { image: 'Photo', video: 'Video', audio: 'Voice message', sticker: 'Sticker' };

/** @param {Quote} message */
export function formatPreview({ body, type }) {
  return body || (TYPE_NAMES[type] ?? 'File');
}

/** @param {string} timestamp */
export function formatTime(timestamp) {
  return timeFormat.format(new Date(timestamp));
}

/** @param {string} timestamp */
export function formatDay(timestamp) {
  const date = new Date(timestamp);
  const today = new Date();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'Today';
  return date.toDateString() === yesterday.toDateString() ? 'Yesterday' : dateFormat.format(date);
}

/** @param {number} sizeBytes */
export function formatFileSize(sizeBytes) {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
