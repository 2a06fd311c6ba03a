import { createDiv, createElement, createLink } from './dom.js';
import { formatFileSize } from './format.js';
import { createIcon } from './icons.js';

/** @import { Entry, Media } from '../types' */

/** @param {Entry['type']} type @param {Media} media */
export function renderAttachment(type, media) {
  const src = media.url;
  const poster = media.thumbnail_url ?? src;
  const player = /** @type {const} */ ({ src, controls: true, preload: 'none' });
  switch (type) {
    case 'image': {
      const image = createElement('img', { src: poster, alt: 'Photo', loading: 'lazy' });
      return setAspectRatio(createLink({ className: 'picture', href: src }, image), media);
    }
    case 'video': {
      const video = createElement('video', { ...player, poster, playsInline: true });
      return setAspectRatio(createDiv('picture', video), media);
    }
    case 'audio':
      return createElement('audio', { ...player, preload: 'metadata', ariaLabel: 'Voice message' });
    case 'sticker':
      return createElement('img', { className: 'sticker', src, alt: 'Sticker' });
    default:
      return createLink(
        { className: 'file', href: src },
        ...renderFileLabel(media.file_name ?? 'File', media.size_bytes),
      );
  }
}

/** @param {string} name @param {number | null} [sizeBytes] */
export function renderFileLabel(name, sizeBytes) {
  const size = sizeBytes ? createElement('span', {}, formatFileSize(sizeBytes)) : null;
  return [createIcon('file'), createDiv('summary', createElement('strong', {}, name), size)];
}

/**
 * Reserves the space, so that the thread does not move when the file loads.
 * @param {HTMLElement} element
 * @param {Media} media
 */
function setAspectRatio(element, { width, height }) {
  element.style.aspectRatio = `${width ?? 1} / ${height ?? 1}`;
  return element;
}
