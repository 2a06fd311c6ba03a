import { createButton, createDiv, createElement } from './dom.js';
import { formatDay } from './format.js';
import { renderMessage } from './message.js';
import { findChosenIndex } from './options.js';
import { renderWelcome } from './welcome.js';

/** @import { Chat, Entry, State, UnsentMessage } from '../types' */

/**
 * A row is rendered again only when its props change.
 * @typedef {{ key: string, props?: unknown, render: () => HTMLElement }} Row
 */

/** @param {Chat} chat @param {State} state @returns {Row[]} */
export function buildRows(chat, state) {
  const entries = listEntries(state);
  if (entries.length === 0) {
    return ['loading', 'reconnecting'].includes(state.connection)
      ? [{ key: 'loading', render: () => renderDots('loading', 'Loading messages') }]
      : [{ key: 'welcome', render: () => renderWelcome(chat) }];
  }

  /** @type {Row[]} */
  const rows = [];
  if (state.olderCursor) {
    const properties = { className: 'pill', onclick: chat.loadOlderMessages };
    rows.push({ key: 'older', render: () => createButton(properties, 'Show earlier messages') });
  }
  let previousDay = '';
  for (const entry of entries) {
    const key = entry.client_id ?? entry.id;
    const day = formatDay(entry.created_at);
    if (day !== previousDay) {
      rows.push({ key: `day ${key}`, props: day, render: () => createDiv('pill', day) });
    }
    previousDay = day;
    const props = {
      entry,
      chosenIndex: findChosenIndex(entry, entries),
      isMenuOpen: state.menuMessageId === entry.id,
    };
    rows.push({ key, props, render: () => renderMessage(chat, props) });
  }
  if (state.isAgentTyping) {
    const label = `${chat.config.company_name} is typing`;
    rows.push({ key: 'typing', render: () => renderDots('typing', label) });
  }
  return rows;
}

/** @param {State} state @returns {Entry[]} */
function listEntries({ messages, unsentMessages }) {
  const storedIds = new Set(messages.map((message) => message.client_id));
  // Fields that are not shown are made constant, so that a receipt does not restart playback.
  /** @type {Entry[]} */
  const storedEntries = messages.map((message) => ({
    ...message,
    version: 0,
    status: message.sender === 'company' ? 'sent' : message.status,
  }));
  const pendingMessages = unsentMessages.filter(({ clientId }) => !storedIds.has(clientId));
  return [...storedEntries, ...pendingMessages.map(buildUnsentEntry)];
}

/** @param {UnsentMessage} message @returns {Entry} */
function buildUnsentEntry({ clientId, body, quote, createdAt, isFile, error }) {
  return {
    id: clientId,
    sender: 'visitor',
    type: isFile ? 'document' : 'text',
    status: error ? 'failed' : 'sending',
    created_at: new Date(createdAt).toISOString(),
    body,
    quote,
    error,
  };
}

/** @param {string} variant @param {string} ariaLabel */
function renderDots(variant, ariaLabel) {
  const dots = Array.from({ length: 3 }, () => createElement('span', {}));
  return createElement('div', { className: `dots ${variant}`, role: 'img', ariaLabel }, ...dots);
}
