/** @import { Store } from '../types' */

// The server stores no typing state, so each side repeats its own and expires the other's.
const REPEAT_INTERVAL_MS = 3000;
const EXPIRY_MS = 8000;

/** @param {Store} store @param {(frame: object) => void} sendFrame */
export function createTypingTracker(store, sendFrame) {
  let expiryTimerId = 0;
  let announcedAt = 0;

  /** @param {boolean} isAgentTyping */
  function setAgentTyping(isAgentTyping) {
    clearTimeout(expiryTimerId);
    if (isAgentTyping) expiryTimerId = setTimeout(() => setAgentTyping(false), EXPIRY_MS);
    store.setState({ isAgentTyping });
  }

  /** @param {boolean} isTyping */
  function setVisitorTyping(isTyping) {
    const isDue = isTyping ? Date.now() - announcedAt >= REPEAT_INTERVAL_MS : announcedAt > 0;
    if (!isDue) return;
    announcedAt = isTyping ? Date.now() : 0;
    sendFrame({ type: 'typing', is_typing: isTyping });
  }

  return { setAgentTyping, setVisitorTyping };
}
