import type { PushMessage } from '../../src/services/PushService';

const MAX_VISIBLE_COUNT = 3;

const TRAY_STYLE = `position: fixed; inset: env(safe-area-inset-top) 0 auto; z-index: 9999;
  display: grid; gap: 6px; padding: 8px;`;
const BUTTON_STYLE = `display: flex; gap: 12px; align-items: center; padding: 12px; border: 0;
  border-radius: 18px; background: #2c2c2e; color: white; font: 14px/19px system-ui;
  text-align: left; overflow-wrap: anywhere; cursor: pointer;`;

let tray: HTMLElement | undefined;

/** Stands in for the phone's notification shade, above the app and outside its React tree. */
export function renderTray(
  messages: PushMessage[],
  onTap: (message: PushMessage) => void,
  onClear: () => void,
): void {
  tray?.remove();
  if (messages.length === 0) return;

  const cards = messages
    .slice(0, MAX_VISIBLE_COUNT)
    .map((message) => createCard(message, () => onTap(message)));
  const clearButton = createElement('button', `${BUTTON_STYLE} justify-self: end;`, 'Clear all');
  clearButton.onclick = onClear;
  tray = createElement('section', TRAY_STYLE, ...cards, clearButton);
  tray.ariaLabel = 'Phone notifications';
  document.body.append(tray);
}

function createCard({ title, body, data }: PushMessage, onTap: () => void): HTMLElement {
  const text = createElement('span', '', createElement('b', 'display: block;', title), body);
  const card = createElement('button', BUTTON_STYLE, text);
  card.onclick = onTap;
  if (typeof data.photo_url === 'string') {
    const photo = createElement('img', 'width: 44px; height: 44px; border-radius: 50%;');
    card.prepend(Object.assign(photo, { src: data.photo_url, alt: 'Photo' }));
  }
  return card;
}

function createElement(tagName: string, style: string, ...children: (Node | string)[]) {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}
