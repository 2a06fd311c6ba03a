import { createButton, createElement, setText } from './dom.js';
import { formatPreview } from './format.js';
import { createIcon } from './icons.js';
import { createPanel } from './panel.js';

/** @import { Chat } from '../types' */

const MAX_BADGE_COUNT = 9;

/** @param {Chat} chat */
export function createWidgetView(chat) {
  // The panel's listener must run first: the launcher cannot take the focus from a modal dialog.
  const panel = createPanel(chat);
  // A live region outside a modal dialog is inert.
  panel.append(createAnnouncer(chat));
  const properties = { className: 'root', lang: 'en', dir: 'ltr' };
  return createElement('div', properties, panel, createLauncher(chat));
}

/** @param {Chat} chat */
function createLauncher({ store }) {
  const badge = createElement('span', { className: 'badge' });
  const launcher = createButton(
    { className: 'launcher', onclick: () => store.setState({ isOpen: !store.getState().isOpen }) },
    createIcon('logo'),
    createIcon('collapse'),
    badge,
  );

  store.addListener(({ isOpen, messages }, previousState) => {
    const unreadCount = messages.filter(
      ({ sender, status }) => sender === 'company' && status !== 'read',
    ).length;
    const openLabel = unreadCount > 0 ? `Open chat, ${unreadCount} unread` : 'Open chat';
    launcher.ariaLabel = isOpen ? 'Minimize chat' : openLabel;
    launcher.ariaExpanded = String(isOpen);
    badge.hidden = isOpen || unreadCount === 0;
    setText(badge, unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount));
    if (previousState.isOpen && !isOpen) launcher.focus();
  });
  return launcher;
}

/**
 * Announces each new message from the company to screen readers.
 * @param {Chat} chat
 */
function createAnnouncer({ config, store }) {
  const announcer = createElement('div', { className: 'visually-hidden', ariaLive: 'polite' });

  store.addListener(({ messages }, previousState) => {
    const message = messages.at(-1);
    const isUnread = message?.sender === 'company' && message.status !== 'read';
    if (isUnread && message.id !== previousState.messages.at(-1)?.id) {
      announcer.textContent = `${message.author_name ?? config.company_name}: ${formatPreview(message)}`;
    }
  });
  return announcer;
}
