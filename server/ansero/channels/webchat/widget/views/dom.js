/** @typedef {Node | string | false | null | undefined} Child */

/**
 * A string child becomes a text node, never markup. Falsy children are left out.
 * @template {keyof HTMLElementTagNameMap} TagName
 * @param {TagName} tagName
 * @param {Partial<HTMLElementTagNameMap[TagName]>} properties
 * @param {Child[]} children
 * @returns {HTMLElementTagNameMap[TagName]}
 */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  setChildren(element, ...children);
  return element;
}

/** @param {string} className @param {Child[]} children */
export function createDiv(className, ...children) {
  return createElement('div', { className }, ...children);
}

/** @param {Partial<HTMLButtonElement>} properties @param {Child[]} children */
export function createButton(properties, ...children) {
  return createElement('button', { type: 'button', ...properties }, ...children);
}

/** @param {Partial<HTMLAnchorElement>} properties @param {Child[]} children */
export function createLink(properties, ...children) {
  return createElement('a', { target: '_blank', rel: 'noreferrer', ...properties }, ...children);
}

/** @param {Element} element @param {Child[]} children */
export function setChildren(element, ...children) {
  element.replaceChildren(...children.flatMap((child) => child || []));
}

/**
 * Leaves equal text alone, because a live region would announce it again.
 * @param {Element} element
 * @param {string} text
 */
export function setText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}
