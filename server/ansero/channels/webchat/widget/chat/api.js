import { ApiError } from './errors.js';

/** @import { ChatStorage, Config, Message, MessagePage, Receipt, TextRequest } from '../types' */

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 600_000;

/** @param {string} chatUrl @param {ChatStorage} storage */
export function createApi(chatUrl, storage) {
  /** @returns {string | null} */
  const getToken = () => storage.readValue('token');

  /** @param {string} method @param {string} path @param {object} [body] */
  async function sendRequest(method, path, body) {
    const token = getToken();
    const isUpload = body instanceof Blob;
    const response = await fetch(chatUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && !isUpload && { 'Content-Type': 'application/json' }),
      },
      body: isUpload ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.status === 204 ? undefined : response.json();
    if (response.status === 401 && token === getToken()) storage.writeValue('token', null);
    // A proxy's error response is not JSON.
    throw new ApiError(response.status, await response.json().catch(() => ({})));
  }

  return {
    socketUrl: `${chatUrl.replace(/^http/, 'ws')}/ws`,
    getToken,
    async ensureToken() {
      if (getToken()) return;
      const { token } = await sendRequest('POST', '/visitors');
      // Another tab may have stored one during the request.
      storage.writeValue('token', getToken() ?? token);
    },
    /** @type {() => Promise<Config>} */
    getConfig: () => sendRequest('GET', ''),
    /** @type {(cursor?: string | null) => Promise<MessagePage>} */
    listMessages: (cursor) =>
      sendRequest('GET', `/messages?${new URLSearchParams(cursor ? { cursor } : {})}`),
    /** @type {(request: TextRequest) => Promise<Message>} */
    sendText: (request) => sendRequest('POST', '/messages', request),
    /** @type {(query: Record<string, string>, content: Blob) => Promise<Message>} */
    sendFile: (query, content) =>
      sendRequest('POST', `/files?${new URLSearchParams(query)}`, content),
    /** @type {(id: string, body: string) => Promise<Message>} */
    editMessage: (id, body) => sendRequest('PATCH', `/messages/${id}`, { body }),
    /** @type {(id: string, emoji: string | null) => Promise<Message>} */
    setReaction: (id, emoji) => sendRequest('PUT', `/messages/${id}/reaction`, { emoji }),
    /** @type {(receipt: Receipt) => Promise<void>} */
    sendReceipt: (receipt) => sendRequest('POST', '/receipts', receipt),
  };
}
