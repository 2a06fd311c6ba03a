import { ApiError, getErrorText, getRetryDelayMs, isRetryable } from './errors.js';

/** @import { Api, ChatStorage, Draft, Message, Store, UnsentMessage } from '../types' */

// Each message has its own key, so that tabs do not overwrite each other's.
const KEY_PREFIX = 'unsent:';

/**
 * Sends messages in order, and retries each until the server stores or refuses it.
 * @param {Api} api
 * @param {ChatStorage} storage
 * @param {Store} store
 * @param {(message: Message) => void} onSent
 */
export function createOutbox(api, storage, store, onSent) {
  /** @type {Map<string, UnsentMessage>} */
  const items = new Map(storage.listSavedValues(KEY_PREFIX).map((item) => [item.clientId, item]));
  /** @type {Map<string, File>} */
  const files = new Map();
  let isSending = false;
  let failureCount = 0;
  let retryTimerId = 0;
  let lastCreatedAt = 0;

  const listItems = () =>
    [...items.values()].sort((first, second) => first.createdAt - second.createdAt);

  /** @param {UnsentMessage} item */
  function saveMessage(item) {
    items.set(item.clientId, item);
    storage.writeValue(KEY_PREFIX + item.clientId, item);
    store.setState({ unsentMessages: listItems() });
  }

  /** @param {string} clientId */
  function removeMessage(clientId) {
    items.delete(clientId);
    files.delete(clientId);
    storage.writeValue(KEY_PREFIX + clientId, null);
    store.setState({ unsentMessages: listItems() });
  }

  /** @param {Draft} draft @param {File} [file] */
  function enqueueMessage(draft, file) {
    // crypto.randomUUID does not exist on HTTP pages.
    const clientId = crypto.getRandomValues(new Uint32Array(4)).join('-');
    lastCreatedAt = Math.max(Date.now(), lastCreatedAt + 1);
    if (file) files.set(clientId, file);
    saveMessage({ ...draft, clientId, createdAt: lastCreatedAt, isFile: Boolean(file) });
    void sendPendingMessages();
  }

  /** @param {string} clientId */
  function retryMessage(clientId) {
    const item = items.get(clientId);
    if (item) saveMessage({ ...item, error: undefined });
    void sendPendingMessages();
  }

  async function sendPendingMessages() {
    const item = listItems().find(({ error }) => !error);
    if (isSending || !item) return;
    clearTimeout(retryTimerId);
    isSending = true;
    let delayMs = 0;
    try {
      onSent(await sendMessage(item));
      removeMessage(item.clientId);
      failureCount = 0;
    } catch (error) {
      if (isRetryable(error)) delayMs = getRetryDelayMs(failureCount++);
      else saveMessage({ ...item, error: getErrorText(error) });
    }
    isSending = false;
    retryTimerId = setTimeout(sendPendingMessages, delayMs);
  }

  /** @param {UnsentMessage} item */
  async function sendMessage({ clientId, body, quote, optionIndex, isFile }) {
    await api.ensureToken();
    const name = storage.readValue('name');
    const fields = {
      client_id: clientId,
      ...(name && { name }),
      ...(quote && { reply_to_id: quote.id }),
    };
    if (!isFile) return api.sendText({ ...fields, body, option_index: optionIndex });
    return api.sendFile({ ...fields, file_name: body }, await readFile(files.get(clientId)));
  }

  store.setState({ unsentMessages: listItems() });
  window.addEventListener('online', sendPendingMessages);

  return { enqueueMessage, removeMessage, retryMessage, sendPendingMessages };
}

/**
 * fetch would report a deleted file as a network error, which is retried without limit.
 * @param {File | undefined} file Undefined after a reload.
 */
async function readFile(file) {
  const content = await file?.arrayBuffer().catch(() => undefined);
  if (!content) throw new ApiError(400, { code: 'file_unavailable', detail: 'file is unreadable' });
  return new Blob([content]);
}
