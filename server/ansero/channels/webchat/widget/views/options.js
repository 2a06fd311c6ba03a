import { createButton, createElement } from './dom.js';
import { createIcon } from './icons.js';

/** @import { Chat, Entry } from '../types' */

/**
 * Buttons, list rows or rating stars. They take one answer.
 * @param {Chat} chat
 * @param {Entry} prompt
 * @param {number} chosenIndex
 */
export function renderOptions(chat, prompt, chosenIndex) {
  if (!prompt.interactive) return null;
  const { kind, options, is_rating: isRating } = prompt.interactive;

  const buttons = options.map(({ title, description }, optionIndex) => {
    const properties = {
      disabled: chosenIndex >= 0,
      ariaPressed: String(optionIndex === chosenIndex),
      onclick: () => chat.sendMessage({ body: title, quote: prompt, optionIndex }),
    };
    if (isRating) {
      const ariaLabel = optionIndex === 0 ? '1 star' : `${optionIndex + 1} stars`;
      const className = optionIndex <= chosenIndex ? 'icon-button filled' : 'icon-button';
      return createButton({ ...properties, ariaLabel, className }, createIcon('star'));
    }
    return createButton(
      properties,
      createElement('span', {}, title, description && createElement('small', {}, description)),
      optionIndex === chosenIndex && createIcon('check'),
    );
  });
  const className = isRating ? 'stars' : `options ${kind}`;
  const ariaLabel = isRating ? 'Rating' : 'Options';
  return createElement('div', { className, role: 'group', ariaLabel }, ...buttons);
}

/**
 * Returns -1 if the visitor has not answered.
 * @param {Entry} prompt
 * @param {Entry[]} entries
 */
export function findChosenIndex({ id, interactive }, entries) {
  if (!interactive) return -1;
  const answers = entries.filter(({ sender, quote }) => sender === 'visitor' && quote?.id === id);
  return interactive.options.findIndex(({ title }) => answers.some(({ body }) => body === title));
}
