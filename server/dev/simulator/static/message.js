import { createElement, formatTime } from './dom.js';

const quickEmojis = ['👍', '❤️', '😂', '🙏'];

const typeLabels = {
  image: 'Photo',
  video: 'Video',
  audio: 'Audio',
  sticker: 'Sticker',
  document: 'Document',
  location: '📍 Location',
  contact_card: '👤 Contact card',
  unsupported: 'Unsupported message',
  deleted: 'This message was deleted',
};

export function describeMessage(message) {
  return message.body ?? typeLabels[message.type] ?? 'Message';
}

export function renderMessage(message, quotedMessage, handlers) {
  const options = message.options.map((option) =>
    createElement(
      'button',
      { className: 'tinted', onclick: () => handlers.onChoose(message, option) },
      option.title,
    ),
  );
  const bubble = createElement(
    'div',
    { className: 'bubble' },
    quotedMessage && createElement('blockquote', {}, describeMessage(quotedMessage)),
    message.media_url && renderMedia(message),
    message.media_url ? message.body : describeMessage(message),
    ...options,
    createElement('footer', { className: 'hint' }, formatFooter(message)),
  );
  const actions = message.type !== 'deleted' && renderActions(message, handlers);
  return createElement('article', { className: `message ${message.sender}` }, bubble, actions);
}

function renderMedia(message) {
  const type = message.media_type ?? message.type;
  const src = message.media_url;
  switch (type) {
    case 'image':
    case 'sticker':
      return createElement('img', { src, alt: typeLabels[type] });
    case 'video':
    case 'audio':
      return createElement(type, { src, controls: true });
    default:
      return createElement('a', { href: src, download: '' }, 'Download document');
  }
}

function formatFooter(message) {
  const parts = [
    Object.values(message.reactions).join(' '),
    message.is_edited && 'Edited',
    formatTime(message.sent_at),
    message.is_read && 'Read',
  ];
  return parts.filter(Boolean).join(' · ');
}

function renderActions(message, { onReply, onEdit, onDelete, onReact }) {
  const isOwn = message.sender === 'customer';
  const reactions = quickEmojis.map((emoji) => {
    const isSelected = message.reactions.customer === emoji;
    const onclick = () => onReact(message, isSelected ? null : emoji);
    return createElement('button', { ariaPressed: String(isSelected), onclick }, emoji);
  });
  return createElement(
    'div',
    { className: 'actions' },
    ...reactions,
    createElement('button', { onclick: () => onReply(message) }, 'Reply'),
    isOwn &&
      message.type === 'text' &&
      createElement('button', { onclick: () => onEdit(message) }, 'Edit'),
    isOwn && createElement('button', { onclick: () => onDelete(message) }, 'Delete'),
  );
}
