import { countExcessCharacters, isEditLocal } from './messageRules';
import { buildConnection, buildMessage } from '../../test/factories';

test.each([
  [' abc ', { maxLength: 3 }, 0],
  ['😀😀😀', { maxLength: 3 }, 0],
  ['abcde', { maxLength: 3 }, 2],
  ['aé😀', { maxLength: 10, maxByteCount: 7 }, 0],
  ['aé😀', { maxLength: 10, maxByteCount: 6 }, 1],
])('%j exceeds %j by %i characters', (text, limit, expected) => {
  expect(countExcessCharacters(text, limit)).toBe(expected);
});

test.each([
  [{ status: 'sent' }, 15, false],
  [{ status: 'sent' }, 16, true],
  [{ status: 'failed' }, 16, false],
  [{ status: 'failed', failure_code: 'delivery_unconfirmed' }, 16, true],
  [{ status: 'sent', direction: 'note' }, 16, false],
] as const)('isEditLocal for %j after %i minutes of 15 is %s', (fields, minuteCount, expected) => {
  const capabilities = {
    ...buildConnection().capabilities,
    can_edit: true,
    edit_window_minutes: 15,
  };
  const message = buildMessage({ conversation_id: 'id', direction: 'out', ...fields });
  const now = Date.parse(message.created_at) + minuteCount * 60_000;
  expect(isEditLocal(message, capabilities, now)).toBe(expected);
});
