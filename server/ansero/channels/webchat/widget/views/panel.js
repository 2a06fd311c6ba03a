import { createComposer } from './composer.js';
import { createDiv, createElement, setText } from './dom.js';
import { createIcon, createIconButton } from './icons.js';
import { createThread } from './thread.js';

/** @import { Chat } from '../types' */

// panel.css has the same query.
const FULL_SCREEN_QUERY = '(max-width: 520px), (max-height: 480px)';

/** @param {Chat} chat */
export function createPanel(chat) {
  const { config, store } = chat;
  const closePanel = () => store.setState({ isOpen: false, menuMessageId: null });
  const panel = createElement('dialog', { ariaLabel: `Chat with ${config.company_name}` });

  // Added before the thread's listener, which measures the open panel.
  store.addListener(({ isOpen }, previousState) => {
    if (isOpen === previousState.isOpen) return;
    if (!isOpen) {
      panel.close();
    } else if (matchMedia(FULL_SCREEN_QUERY).matches) {
      panel.showModal();
      composer.updateControls();
    } else {
      panel.show();
      composer.focusInput();
    }
  });

  // Android's back gesture closes a modal dialog.
  panel.onclose = () => panel.open || closePanel();
  panel.onkeydown = (event) => {
    if (event.key !== 'Escape' || event.isComposing) return;
    event.preventDefault();
    const { menuMessageId, composerTarget } = store.getState();
    if (menuMessageId) store.setState({ menuMessageId: null });
    else if (composerTarget) store.setState({ composerTarget: null });
    else closePanel();
  };
  panel.onclick = ({ target }) => {
    const isInMenu = target instanceof Element && target.closest('.menu, .menu-button');
    if (!isInMenu && store.getState().menuMessageId) store.setState({ menuMessageId: null });
  };
  trackVisualViewport(panel);

  const composer = createComposer(chat);
  const title = createElement('h2', {}, config.company_name);
  const header = createDiv(
    'header',
    createIcon('logo'),
    createDiv('summary', title, createElement('span', {}, 'Chat with our team')),
    createIconButton('close', 'Close chat', closePanel),
  );
  panel.append(header, createConnectionBanner(chat), createThread(chat), composer.element);
  return panel;
}

/** @param {Chat} chat */
function createConnectionBanner({ store }) {
  const banner = createElement('p', { className: 'banner', role: 'status' });

  function updateBanner() {
    const onlineText = store.getState().connection === 'reconnecting' ? 'Reconnecting…' : '';
    setText(banner, navigator.onLine ? onlineText : 'You’re offline. Messages will send later.');
  }

  store.addListener(updateBanner);
  window.addEventListener('online', updateBanner);
  window.addEventListener('offline', updateBanner);
  return banner;
}

/**
 * A phone's keyboard shrinks the visual viewport, but not the one that positions fixed elements.
 * @param {HTMLElement} panel
 */
function trackVisualViewport(panel) {
  const viewport = window.visualViewport;
  for (const type of ['resize', 'scroll']) {
    viewport?.addEventListener(type, () => {
      const isZoomed = viewport.scale > 1;
      panel.style.setProperty('--viewport-top', isZoomed ? '' : `${viewport.offsetTop}px`);
      panel.style.setProperty('--viewport-height', isZoomed ? '' : `${viewport.height}px`);
    });
  }
}
