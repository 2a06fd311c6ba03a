import { hasForwardableContent } from './forwardedContent';
import { buildMessage } from '../../../test/factories';

test.each([
  [false, true],
  [true, false],
])('a list with is_rating %p is forwardable: %p', (isRating, expected) => {
  const message = buildMessage({
    conversation_id: 'conversation-id',
    body: 'How did we do?',
    interactive: { kind: 'list', options: [{ title: 'Good' }], is_rating: isRating },
  });

  expect(hasForwardableContent(message)).toBe(expected);
});
