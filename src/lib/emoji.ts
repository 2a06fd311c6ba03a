const MAX_LARGE_EMOJI_COUNT = 3;

const EMOJI_PATTERN =
  /\p{Regional_Indicator}{2}|[\d#*]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gu;

/** Whether the text is one to three emoji and nothing else. */
export function isEmojiOnly(text: string): boolean {
  const emojiCount = text.match(EMOJI_PATTERN)?.length ?? 0;
  const hasOtherText = text.replace(EMOJI_PATTERN, '').trim() !== '';
  return emojiCount > 0 && emojiCount <= MAX_LARGE_EMOJI_COUNT && !hasOtherText;
}
