import { createButton, createDiv, createElement } from './dom.js';
import { createIcon, createIconButton } from './icons.js';

/** @import { Chat, Entry } from '../types' */

const EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏'];

/** @param {Chat} chat @param {Entry} entry @param {boolean} isOpen */
export function renderMenuButton({ store }, entry, isOpen) {
  const button = createIconButton('more', 'Message actions', () =>
    store.setState({ menuMessageId: isOpen ? null : entry.id }),
  );
  button.ariaExpanded = String(isOpen);
  button.classList.add('menu-button');
  return button;
}

/** @param {Chat} chat @param {Entry} message */
export function renderMenu(chat, message) {
  /** @param {string} emoji */
  function renderEmojiButton(emoji) {
    const isChosen = emoji === message.visitor_reaction;
    const onclick = () => {
      chat.store.setState({ menuMessageId: null });
      void chat.setReaction(message.id, isChosen ? null : emoji);
    };
    const properties = { ariaLabel: `React with ${emoji}`, ariaPressed: String(isChosen), onclick };
    return createButton({ className: 'icon-button', ...properties }, emoji);
  }

  /** @param {'reply' | 'edit'} mode @param {string} label */
  function renderActionButton(mode, label) {
    const onclick = () =>
      chat.store.setState({ menuMessageId: null, composerTarget: { mode, message } });
    return createButton({ onclick }, createIcon(mode), label);
  }

  const isEditable = message.sender === 'visitor' && message.type === 'text';
  return createElement(
    'div',
    { className: 'menu', role: 'group', ariaLabel: 'Message actions' },
    createDiv('emojis', ...EMOJIS.map(renderEmojiButton)),
    createDiv(
      'actions',
      renderActionButton('reply', 'Reply'),
      isEditable && renderActionButton('edit', 'Edit'),
    ),
  );
}
