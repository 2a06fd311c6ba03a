const MAX_RETRY_DELAY_MS = 30_000;
const UNAVAILABLE_TEXT = 'This chat is no longer available.';

/** @type {Record<string, string>} */
const ERROR_TEXTS = {
  body_too_large: 'This file is too large.',
  media_too_large: 'This file is too large.',
  invalid_media: 'This file is empty or damaged.',
  unsupported_file_type: 'This kind of file can’t be sent.',
  file_unavailable: 'Attach this file again.',
  rate_limited: 'Please wait a minute, then try again.',
  forbidden: UNAVAILABLE_TEXT,
  not_found: UNAVAILABLE_TEXT,
};

export class ApiError extends Error {
  /** @param {number} status @param {{ code: string, detail: string }} body */
  constructor(status, { code, detail }) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}

/** @param {unknown} error */
export function getErrorText(error) {
  if (!(error instanceof ApiError)) return 'Check your connection and try again.';
  return ERROR_TEXTS[error.code] ?? 'Something went wrong. Please try again.';
}

/**
 * After a 401, the next attempt has a new token.
 * @param {unknown} error
 */
export function isRetryable(error) {
  return !(error instanceof ApiError) || error.status >= 500 || [401, 429].includes(error.status);
}

/** @param {number} failureCount */
export function getRetryDelayMs(failureCount) {
  return Math.min(MAX_RETRY_DELAY_MS, 1000 * 2 ** failureCount) * (0.5 + Math.random() / 2);
}
