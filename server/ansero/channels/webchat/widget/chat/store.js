/** @import { State } from '../types' */

export function createStore() {
  /** @type {State} */
  let state = {
    isOpen: false,
    connection: 'idle',
    messages: [],
    unsentMessages: [],
    olderCursor: null,
    isAgentTyping: false,
    menuMessageId: null,
    composerTarget: null,
    error: null,
  };
  /** @type {((state: State, previousState: State) => void)[]} */
  const listeners = [];

  return {
    getState: () => state,
    /** @param {Partial<State>} update */
    setState(update) {
      const previousState = state;
      state = { ...state, ...update };
      for (const listener of listeners) listener(state, previousState);
    },
    /** @param {(typeof listeners)[number]} listener */
    addListener(listener) {
      listeners.push(listener);
    },
  };
}
