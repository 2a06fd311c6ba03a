import { createApi } from './chat/api.js';
import { createChat } from './chat/chat.js';
import { createStorage } from './chat/storage.js';
import { createElement } from './views/dom.js';
import { createWidgetView } from './views/root.js';

const HOST_TAG_NAME = 'ansero-chat';
const STYLESHEET_NAMES = ['theme', 'panel', 'thread', 'bubble', 'composer'];

/**
 * Shows nothing if the server refuses the page's origin.
 * @param {string} chatUrl
 * @param {string} connectionId
 */
export async function mountWidget(chatUrl, connectionId) {
  if (document.querySelector(HOST_TAG_NAME)) return;

  const host = document.body.appendChild(document.createElement(HOST_TAG_NAME));
  const shadowRoot = host.attachShadow({ mode: 'open' });
  // The page's shortcut handlers would see the host, not a text field, as the target.
  for (const type of ['keydown', 'keypress', 'keyup']) {
    shadowRoot.addEventListener(type, (event) => event.stopPropagation());
  }

  const storage = createStorage(`ansero:${connectionId}:`);
  const api = createApi(chatUrl, storage);
  const stylesheets = STYLESHEET_NAMES.map((name) => loadStylesheet(shadowRoot, name));
  const [config] = await Promise.all([api.getConfig(), ...stylesheets]);
  const chat = createChat(api, storage, config);
  shadowRoot.append(createWidgetView(chat));
  chat.startSync();
}

/** @param {ShadowRoot} shadowRoot @param {string} name */
function loadStylesheet(shadowRoot, name) {
  const { href } = new URL(`styles/${name}.css`, import.meta.url);
  return new Promise((onload, onerror) => {
    shadowRoot.append(createElement('link', { rel: 'stylesheet', href, onload, onerror }));
  });
}
