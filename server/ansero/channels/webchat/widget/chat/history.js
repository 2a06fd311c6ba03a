/** @import { Api, Message, Store } from '../types' */

/** @param {Api} api @param {Store} store */
export function createHistory(api, store) {
  /** @param {Message} message */
  function addMessage(message) {
    store.setState({ messages: mergeMessages(store.getState().messages, [message]) });
  }

  /** Earlier pages are dropped, because they may have changed while the socket was closed. */
  async function loadLatestPage() {
    const staleIds = new Set(store.getState().messages.map(({ id }) => id));
    const page = await api.listMessages();
    for (const { id } of page.items) staleIds.delete(id);
    const messages = store.getState().messages.filter(({ id }) => !staleIds.has(id));
    store.setState({
      messages: mergeMessages(messages, page.items),
      olderCursor: page.next_cursor,
      connection: 'online',
    });
  }

  async function loadOlderPage() {
    const cursor = store.getState().olderCursor;
    const page = await api.listMessages(cursor);
    const { messages, olderCursor } = store.getState();
    if (olderCursor !== cursor) return;
    store.setState({
      messages: mergeMessages(messages, page.items),
      olderCursor: page.next_cursor,
    });
  }

  return { addMessage, loadLatestPage, loadOlderPage };
}

/**
 * Responses and frames arrive in any order, so the higher version wins.
 * @param {Message[]} messages Oldest first.
 * @param {Message[]} updates Newest first.
 * @returns {Message[]}
 */
function mergeMessages(messages, updates) {
  const allMessages = [...messages, ...updates.toReversed()];
  /** @type {Map<string, Message>} */
  const messagesById = new Map();
  const readUntil = { visitor: 0, company: 0 };
  for (const message of allMessages) {
    const { id, sender, status, version } = message;
    if (version >= (messagesById.get(id)?.version ?? 0)) messagesById.set(id, message);
    if (status === 'read') readUntil[sender] = Math.max(readUntil[sender], getTime(message));
  }
  return [...messagesById.values()]
    .sort((first, second) => getTime(first) - getTime(second))
    .map((message) =>
      getTime(message) <= readUntil[message.sender] ? { ...message, status: 'read' } : message,
    );
}

/** @param {Message} message */
function getTime(message) {
  return Date.parse(message.created_at);
}
