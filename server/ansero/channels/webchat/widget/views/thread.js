import { createDiv, createElement } from './dom.js';
import { createIconButton } from './icons.js';
import { buildRows } from './threadRows.js';

/** @import { Row } from './threadRows.js' */
/** @import { Chat } from '../types' */

const END_THRESHOLD_PX = 60;

/** @param {Chat} chat */
export function createThread(chat) {
  // root.js announces new messages. A live log would also announce each row that is replaced.
  const log = createElement('div', {
    className: 'log',
    role: 'log',
    ariaLive: 'off',
    ariaLabel: 'Messages',
    tabIndex: 0,
  });
  const jumpButton = createIconButton('collapse', 'Go to the latest message', scrollToEnd);
  const renderRows = createRowRenderer(log);
  let isAtEnd = true;
  let observedHeight = 0;

  function scrollToEnd() {
    log.scrollTop = log.scrollHeight;
    updatePosition();
  }

  function updatePosition() {
    isAtEnd = log.scrollHeight - log.scrollTop - log.clientHeight < END_THRESHOLD_PX;
    jumpButton.hidden = isAtEnd;
  }

  log.onscroll = () => {
    // A resize can cause a scroll event, which precedes the observer's callback.
    if (log.clientHeight === observedHeight) updatePosition();
  };
  new ResizeObserver(() => {
    observedHeight = log.clientHeight;
    if (isAtEnd) scrollToEnd();
  }).observe(log);

  chat.store.addListener((state, previousState) => {
    if (!state.isOpen) return;
    const distanceToEnd = log.scrollHeight - log.scrollTop;
    const hasSent = state.unsentMessages.length > previousState.unsentMessages.length;
    renderRows(buildRows(chat, state));
    if (isAtEnd || hasSent || !previousState.isOpen) {
      scrollToEnd();
    } else if (state.olderCursor !== previousState.olderCursor) {
      log.scrollTop = log.scrollHeight - distanceToEnd;
    }
    if (state.menuMessageId !== previousState.menuMessageId) {
      log.querySelector('.menu')?.scrollIntoView({ block: 'nearest' });
    }
  });

  return createDiv('thread', log, jumpButton);
}

/**
 * Unchanged rows stay in the document, which preserves focus, selection and playback.
 * @param {HTMLElement} container
 */
function createRowRenderer(container) {
  /** @type {Map<string, { propsJson: string, element: HTMLElement }>} */
  let renderedRows = new Map();

  /** @param {Row[]} rows */
  return (rows) => {
    const previousRows = renderedRows;
    renderedRows = new Map();
    for (const { key, props, render } of rows) {
      const propsJson = JSON.stringify(props ?? null);
      const row = previousRows.get(key);
      renderedRows.set(key, row?.propsJson === propsJson ? row : { propsJson, element: render() });
    }

    let focusedKey;
    for (const [key, row] of previousRows) {
      if (renderedRows.get(key) === row) continue;
      if (row.element.matches(':focus-within')) focusedKey = key;
      row.element.remove();
    }
    let nextElement = container.firstElementChild;
    for (const { element } of renderedRows.values()) {
      if (element === nextElement) nextElement = element.nextElementSibling;
      else container.insertBefore(element, nextElement);
    }
    if (focusedKey) {
      const button = renderedRows.get(focusedKey)?.element.querySelector('.menu-button');
      (button instanceof HTMLElement ? button : container).focus({ preventScroll: true });
    }
  };
}
