import { isEmojiOnly } from './emoji';

test.each(['👍', '❤️', '👍🏽 🙏', '👨‍👩‍👧‍👦🇧🇷1️⃣'])('%s is emoji only', (text) => {
  expect(isEmojiOnly(text)).toBe(true);
});

test.each(['', '5', '#', 'ok 👍', '👍👍👍👍'])('%j is not emoji only', (text) => {
  expect(isEmojiOnly(text)).toBe(false);
});
