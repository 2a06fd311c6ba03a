import { useMemo } from 'react';

import type { MessageContentProps } from './MessageContentProps';
import { useThreadContext } from '../../../hooks/thread/useThreadContext';
import { findMentions } from '../../../lib/mentions';
import { formatMessagePreview } from '../../common/messagePreview';
import { TextBubble } from '../TextBubble';

export function TextContent({ message, frame, footer }: MessageContentProps) {
  const { shortNames } = useThreadContext();
  const text = message.body ?? formatMessagePreview(message);
  const mentions = useMemo(
    () => findMentions(text, message.mention_ids, shortNames),
    [text, message.mention_ids, shortNames],
  );
  return <TextBubble frame={frame} text={text} mentions={mentions} footer={footer} />;
}
