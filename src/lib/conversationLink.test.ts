import { parseConversationLink } from './conversationLink';

const id = '3f2b8c1e-7a4d-4e9b-9c55-0d6f1a2b3c4d';

test.each([
  [`ansero://conversations/${id}`, id],
  [`ansero://conversations/${id.toUpperCase()}/?source=mail`, id],
  ['ansero://conversations/counts', undefined],
  [`ansero://contacts/${id}`, undefined],
])('parses %s as %s', (url, expected) => {
  expect(parseConversationLink(url)).toBe(expected);
});
