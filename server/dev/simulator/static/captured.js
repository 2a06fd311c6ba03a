import { callSimulator } from './api.js';
import { createElement, formatTime, renderList } from './dom.js';

const LINK_PATTERN = /(https?:\/\/\S+)/;

export async function refreshCapturedMessages() {
  const messages = await callSimulator('GET', '/captured-messages');
  const emptyText = 'E-mails and notifications that the server sends appear here.';
  renderList('captured', messages.toReversed(), renderCapturedMessage, emptyText);
}

function renderCapturedMessage(message) {
  const label = message.kind === 'mail' ? `Mail to ${message.recipient}` : 'Push';
  return createElement(
    'article',
    { className: 'captured' },
    createElement('p', { className: 'hint' }, `${label} · ${formatTime(message.sent_at)}`),
    createElement('strong', {}, message.title),
    createElement('p', {}, ...message.body.trim().split(LINK_PATTERN).map(renderTextPart)),
  );
}

function renderTextPart(text) {
  return LINK_PATTERN.test(text)
    ? createElement('a', { href: text, target: '_blank' }, text)
    : text;
}
