import { getRetryDelayMs } from './errors.js';

/** @import { Api, ServerFrame } from '../types' */

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const STABLE_CONNECTION_MS = 10_000;

/**
 * Reconnects for as long as the visitor has a token.
 * @param {Api} api
 * @param {{ onFrame: (frame: ServerFrame) => void, onClose: (code?: number) => void }} listeners
 */
export function createSocket(api, { onFrame, onClose }) {
  /** @type {WebSocket | undefined} */
  let socket;
  let timerId = 0;
  let failureCount = 0;
  let readyAt = Infinity;

  /** @param {() => void} callback @param {number} delayMs */
  function restartTimer(callback, delayMs) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function ensureConnected() {
    const token = api.getToken();
    if (socket || !token) return;
    socket = new WebSocket(api.socketUrl);
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'auth', token }));
    socket.onclose = ({ code }) => scheduleReconnect(code);
    socket.onmessage = ({ data }) => {
      readyAt = Math.min(readyAt, Date.now());
      restartTimer(sendPing, PING_INTERVAL_MS);
      onFrame(JSON.parse(data));
    };
    restartTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function sendPing() {
    sendFrame({ type: 'ping' });
    restartTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  /** @param {number} [closeCode] */
  function scheduleReconnect(closeCode) {
    if (!socket) return;
    socket.onopen = socket.onclose = socket.onmessage = null;
    socket.close();
    socket = undefined;
    if (Date.now() - readyAt > STABLE_CONNECTION_MS) failureCount = 0;
    readyAt = Infinity;
    restartTimer(ensureConnected, getRetryDelayMs(failureCount++));
    onClose(closeCode);
  }

  /** @param {object} frame Dropped unless the socket is authenticated. */
  function sendFrame(frame) {
    if (readyAt !== Infinity) socket?.send(JSON.stringify(frame));
  }

  window.addEventListener('online', ensureConnected);
  window.addEventListener('offline', () => scheduleReconnect());
  // Another tab can start the chat.
  window.addEventListener('storage', ensureConnected);

  return { ensureConnected, scheduleReconnect, sendFrame };
}
