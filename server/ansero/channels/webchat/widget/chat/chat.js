import { getErrorText } from './errors.js';
import { createHistory } from './history.js';
import { createOutbox } from './outbox.js';
import { startReceipts } from './receipts.js';
import { createSocket } from './socket.js';
import { createStore } from './store.js';
import { createTypingTracker } from './typing.js';

/** @import { Api, ChatStorage, Config, ServerFrame } from '../types' */

const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * The state and the actions that the views use.
 * @param {Api} api
 * @param {ChatStorage} storage
 * @param {Config} config
 */
export function createChat(api, storage, config) {
  const store = createStore();
  const history = createHistory(api, store);
  const socket = createSocket(api, { onFrame: handleFrame, onClose: handleClose });
  const typing = createTypingTracker(store, socket.sendFrame);
  const outbox = createOutbox(api, storage, store, (message) => {
    history.addMessage(message);
    socket.ensureConnected();
  });

  /** @param {ServerFrame} frame */
  function handleFrame(frame) {
    if (frame.type === 'message') history.addMessage(frame.data);
    if (frame.type === 'typing') typing.setAgentTyping(frame.is_typing);
    if (frame.type === 'ready') {
      history.loadLatestPage().catch(() => socket.scheduleReconnect());
      void outbox.sendPendingMessages();
    }
  }

  /** @param {number} [closeCode] */
  function handleClose(closeCode) {
    store.setState({ connection: 'reconnecting' });
    if (closeCode !== UNAUTHENTICATED_CLOSE_CODE) return;
    // The code also covers a refused origin. Only a 401 response removes the token.
    api.listMessages().catch(() => {
      if (!api.getToken()) store.setState({ connection: 'idle', messages: [], olderCursor: null });
    });
  }

  /**
   * Shows the failure, if any, and resolves to whether the request succeeded.
   * @param {Promise<unknown>} request
   */
  async function reportOutcome(request) {
    const error = await request.then(() => null, getErrorText);
    store.setState({ error });
    return error === null;
  }

  return {
    config,
    storage,
    store,
    startSync() {
      startReceipts(api, store);
      store.setState({ connection: api.getToken() ? 'loading' : 'idle' });
      socket.ensureConnected();
      void outbox.sendPendingMessages();
    },
    sendMessage: outbox.enqueueMessage,
    removeUnsentMessage: outbox.removeMessage,
    retryUnsentMessage: outbox.retryMessage,
    setTyping: typing.setVisitorTyping,
    loadOlderMessages: () => reportOutcome(history.loadOlderPage()),
    /** @param {string} id @param {string} body */
    editMessage: (id, body) => reportOutcome(api.editMessage(id, body).then(history.addMessage)),
    /** @param {string} id @param {string | null} emoji */
    setReaction: (id, emoji) => reportOutcome(api.setReaction(id, emoji).then(history.addMessage)),
  };
}
