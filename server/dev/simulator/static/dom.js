const TOAST_DURATION_MS = 4000;
const renderedData = new Map();
let toastTimer;

export function getElement(id) {
  return document.getElementById(id);
}

/** Falsy children are left out. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

/** Unchanged `items` are not rendered again, which preserves focus and playback. */
export function renderList(id, items, renderItem, emptyText) {
  const data = JSON.stringify([items, emptyText]);
  if (renderedData.get(id) === data) return;
  renderedData.set(id, data);
  const emptyView = createElement('p', { className: 'empty' }, emptyText);
  getElement(id).replaceChildren(...(items.length > 0 ? items.map(renderItem) : [emptyView]));
}

export function showToast(text) {
  const toast = Object.assign(getElement('toast'), { textContent: text, hidden: false });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.hidden = true), TOAST_DURATION_MS);
}

export function formatTime(timestamp) {
  const date = new Date(timestamp);
  const isToday = date.toDateString() === new Date().toDateString();
  return date.toLocaleString([], { dateStyle: isToday ? undefined : 'medium', timeStyle: 'short' });
}
