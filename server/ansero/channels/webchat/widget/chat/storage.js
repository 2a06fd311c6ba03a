/**
 * JSON values in localStorage, or in memory if the browser blocks it or it is full.
 * @param {string} prefix
 */
export function createStorage(prefix) {
  const unsavedValues = new Map();

  /** @param {string} key */
  function readValue(key) {
    if (unsavedValues.has(key)) return unsavedValues.get(key);
    try {
      return JSON.parse(localStorage.getItem(prefix + key) ?? 'null');
    } catch {
      return null;
    }
  }

  /** @param {string} key @param {unknown} value Null removes the key. */
  function writeValue(key, value) {
    try {
      if (value === null) localStorage.removeItem(prefix + key);
      else localStorage.setItem(prefix + key, JSON.stringify(value));
      unsavedValues.delete(key);
    } catch {
      unsavedValues.set(key, value);
    }
  }

  /** @param {string} keyPrefix */
  function listSavedValues(keyPrefix) {
    try {
      return Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix + keyPrefix))
        .flatMap((key) => readValue(key.slice(prefix.length)) ?? []);
    } catch {
      return [];
    }
  }

  return { readValue, writeValue, listSavedValues };
}
