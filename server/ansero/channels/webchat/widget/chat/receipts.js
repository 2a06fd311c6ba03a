/** @import { Api, Store } from '../types' */

/**
 * Reports the company's latest message as delivered, or as read while the chat is on screen.
 * @param {Api} api
 * @param {Store} store
 */
export function startReceipts(api, store) {
  let reportedKey = '';

  function sendReceipt() {
    const { isOpen, messages } = store.getState();
    const message = messages.findLast(({ sender }) => sender === 'company');
    const status = isOpen && !document.hidden ? 'read' : 'delivered';
    const key = `${message?.id} ${status}`;
    if (!message || [status, 'read'].includes(message.status) || key === reportedKey) return;
    reportedKey = key;
    // After a failure, the next state change sends the receipt again.
    api.sendReceipt({ last_message_id: message.id, status }).catch(() => (reportedKey = ''));
  }

  store.addListener(sendReceipt);
  document.addEventListener('visibilitychange', sendReceipt);
}
