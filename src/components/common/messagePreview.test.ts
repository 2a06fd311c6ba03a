import { formatMessagePreview } from './messagePreview';

test.each([
  [{ type: 'text', body: ' Two\n\nlines ' }, 'Two lines'],
  [{ type: 'image', body: null }, 'Photo'],
  [{ type: 'image', body: 'The X-ray' }, 'The X-ray'],
  [{ type: 'audio', body: null, duration_ms: 61_000 }, 'Voice message · 1:01'],
  [{ type: 'document', body: null, file_name: 'Invoice.pdf' }, 'Invoice.pdf'],
  [{ type: 'text', body: 'Wrong chat', is_deleted: true }, 'Message deleted'],
] as const)('formats %j as %j', (message, expected) => {
  expect(formatMessagePreview(message)).toBe(expected);
});
