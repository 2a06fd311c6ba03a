import { createDiv, createElement } from './dom.js';
import { createIcon } from './icons.js';

/** @import { Chat } from '../types' */

const MAX_NAME_LENGTH = 120;

/** @param {Chat} chat */
export function renderWelcome({ storage }) {
  const nameInput = createElement('input', {
    autocomplete: 'name',
    maxLength: MAX_NAME_LENGTH,
    value: storage.readValue('name') ?? '',
  });
  nameInput.oninput = () => storage.writeValue('name', nameInput.value.trim() || null);

  return createDiv(
    'welcome',
    createIcon('logo'),
    createElement('h3', {}, 'How can we help?'),
    createElement(
      'p',
      {},
      'Send us a message. Our reply will be here, even if you come back later.',
    ),
    createElement('label', {}, 'Your name (optional)', nameInput),
  );
}
