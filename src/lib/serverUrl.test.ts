import { parseServerUrl } from './serverUrl';

test.each([
  [' Inbox.Example.com/ ', 'https://inbox.example.com'],
  ['HTTP://localhost:8000', 'http://localhost:8000'],
  ['https://example.com/Ansero/', 'https://example.com/Ansero'],
])('reads %p as %p', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each(['', 'ana@example.com', 'ftp://example.com', 'two words'])('rejects %p', (text) => {
  expect(parseServerUrl(text)).toBeUndefined();
});
