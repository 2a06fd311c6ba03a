import { renderAttachment, renderFileLabel } from './attachment.js';
import { createButton, createDiv, createElement } from './dom.js';
import { formatPreview, formatTime } from './format.js';
import { createIcon } from './icons.js';
import { renderMenu, renderMenuButton } from './messageMenu.js';
import { renderOptions } from './options.js';
import { renderRichText } from './richText.js';

/** @import { Chat, Entry, Quote } from '../types' */

const STATUSES = /** @type {const} */ ({
  sending: { icon: 'clock', label: 'Sending' },
  failed: { icon: 'close', label: 'Not sent' },
  sent: { icon: 'check', label: 'Sent' },
  delivered: { icon: 'check', label: 'Delivered' },
  read: { icon: 'doubleCheck', label: 'Read' },
});

/**
 * @param {Chat} chat
 * @param {{ entry: Entry, chosenIndex: number, isMenuOpen: boolean }} props
 */
export function renderMessage(chat, { entry, chosenIndex, isMenuOpen }) {
  const { quote, sender, status } = entry;
  const isStored = status !== 'sending' && status !== 'failed';
  const labelParts = [
    `${entry.author_name ?? getSenderName(chat, entry)}: ${formatPreview(entry)}`,
    formatTime(entry.created_at),
    ...(sender === 'visitor' ? [STATUSES[status].label] : []),
  ];
  const bubble = createDiv(
    `bubble ${status}`,
    quote && renderQuote(getSenderName(chat, quote), quote),
    ...renderContent(entry),
    renderOptions(chat, entry, chosenIndex),
  );
  return createElement(
    'article',
    { className: `message ${sender}`, ariaLabel: labelParts.join(', ') },
    createDiv('line', bubble, isStored && renderMenuButton(chat, entry, isMenuOpen)),
    renderReactions(chat, entry),
    isMenuOpen && renderMenu(chat, entry),
    entry.error && renderFailure(chat, entry),
  );
}

/** @param {string} title @param {Quote} quote */
export function renderQuote(title, quote) {
  const preview = createElement('span', { dir: 'auto' }, formatPreview(quote));
  return createDiv('quote', createDiv('summary', createElement('strong', {}, title), preview));
}

/** @param {Chat} chat @param {Quote} message */
function getSenderName(chat, { sender }) {
  return sender === 'visitor' ? 'You' : chat.config.company_name;
}

/** @param {Entry} entry */
function renderContent(entry) {
  const { body, media, type } = entry;
  const footer = renderFooter(entry);
  if (type === 'document' && !media) {
    return [createDiv('file', ...renderFileLabel(formatPreview(entry))), createDiv('text', footer)];
  }
  const text = createElement('div', { className: body ? 'text' : 'text footer-only', dir: 'auto' });
  text.append(...renderRichText(body ?? ''), footer);
  return [media && renderAttachment(type, media), text];
}

/** @param {Entry} entry */
function renderFooter(entry) {
  const parts = [entry.author_name, entry.is_edited && 'Edited', formatTime(entry.created_at)];
  const icon = entry.sender === 'visitor' && createIcon(STATUSES[entry.status].icon);
  return createElement('small', { dir: 'ltr' }, parts.filter(Boolean).join(' · '), icon);
}

/** @param {Chat} chat @param {Entry} entry */
function renderReactions(chat, entry) {
  const reactions = [
    { emoji: entry.company_reaction, name: chat.config.company_name },
    { emoji: entry.visitor_reaction, name: 'You' },
  ]
    .filter(({ emoji }) => emoji)
    .map(({ emoji, name }) =>
      createElement('span', { role: 'img', ariaLabel: `${name} reacted with ${emoji}` }, emoji),
    );
  return reactions.length > 0 && createDiv('reactions', ...reactions);
}

/** @param {Chat} chat @param {Entry} entry */
function renderFailure(chat, { id, type, error }) {
  return createElement(
    'div',
    { className: 'failure', role: 'alert' },
    `Not sent. ${error}`,
    type === 'text' && createButton({ onclick: () => chat.retryUnsentMessage(id) }, 'Retry'),
    createButton({ onclick: () => chat.removeUnsentMessage(id) }, 'Remove'),
  );
}
