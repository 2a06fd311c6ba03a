import { createButton } from './dom.js';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

const PATHS = {
  logo: 'M12 2a10 10 0 0 1 10 10v8.25A1.75 1.75 0 0 1 20.25 22H12a10 10 0 0 1 0-20Zm0 5.25A4.75 4.75 0 0 0 7.25 12v3.85a.9.9 0 0 0 .9.9H12a4.75 4.75 0 0 0 0-9.5Z',
  close: 'M6 6l12 12M18 6 6 18',
  collapse: 'm6 9 6 6 6-6',
  send: 'M12 19V5m-6 6 6-6 6 6',
  attach:
    'm20 11.5-8 8a5 5 0 0 1-7-7L13.5 4a3.3 3.3 0 0 1 4.7 4.7L10 17a1.7 1.7 0 0 1-2.4-2.4L15 7',
  file: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8Zm0 0v5h5M9 13h6m-6 4h6',
  more: 'M5 12h.5m6.25 0h.5m6.25 0h.5',
  reply: 'm9 6-5 5 5 5m-5-5h11a5 5 0 0 1 5 5v2',
  edit: 'm4 20 1-5L16 4a2.8 2.8 0 0 1 4 4L9 19Z',
  check: 'm5 12 5 5 9-10',
  doubleCheck: 'm2 12 5 5 9-10m-3.5 9.5.5.5 9-10',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 4v5l3 2',
  star: 'm12 3 2.8 5.8 6.2.9-4.5 4.4 1.1 6.3-5.6-3-5.6 3 1.1-6.3L3 9.7l6.2-.9Z',
};

/** @typedef {keyof typeof PATHS} IconName */

/** @param {IconName} name */
export function createIcon(name) {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.dataset.icon = name;
  icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path')).setAttribute('d', PATHS[name]);
  return icon;
}

/** @param {IconName} name @param {string} ariaLabel @param {() => void} onclick */
export function createIconButton(name, ariaLabel, onclick) {
  return createButton({ className: 'icon-button', ariaLabel, onclick }, createIcon(name));
}
