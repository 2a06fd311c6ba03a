import { createElement, createLink } from './dom.js';

// Direction overrides are excluded because they can make a link read as another address.
const LINK =
  /\b(?<link>(?:https?:\/\/|www\.)\w[^\s<>"\u202a-\u202e\u2066-\u2069]*(?<![.,;:!?'’”*_~)\]]))/u;
const CODE = /(?<fence>```|`)(?<code>[^`]+)\k<fence>/u;
const FORMAT =
  /(?<![\p{L}\p{N}])(?<marker>[*_~])(?!\s)(?<content>(?:(?!\k<marker>).)+)(?<!\s)\k<marker>(?![\p{L}\p{N}])/u;
const TOKEN = new RegExp([LINK, CODE, FORMAT].map(({ source }) => source).join('|'), 'giu');

/** @type {Record<string, 'strong' | 'em' | 's'>} */
const TAG_NAMES = { '*': 'strong', _: 'em', '~': 's' };

/**
 * Renders web links and the formatting that agents see in the app.
 * @param {string} text
 * @returns {(Node | string)[]}
 */
export function renderRichText(text) {
  const nodes = [];
  let index = 0;
  for (const match of text.matchAll(TOKEN)) {
    nodes.push(text.slice(index, match.index), renderToken(match.groups ?? {}));
    index = match.index + match[0].length;
  }
  return [...nodes, text.slice(index)];
}

/** @param {Record<string, string>} groups */
function renderToken({ link, code, marker = '', content = '' }) {
  if (link) return createLink({ href: link.replace(/^www/i, 'https://www') }, link);
  const tagName = TAG_NAMES[marker];
  return tagName
    ? createElement(tagName, {}, ...renderRichText(content))
    : createElement('code', {}, code);
}
