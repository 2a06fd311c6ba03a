import { InteractiveBubble } from './InteractiveBubble';
import type { MessageContentProps } from '../bubble/contents/MessageContentProps';
import { TextContent } from '../bubble/contents/TextContent';

export function InteractiveContent({ message, ...bubbleProps }: MessageContentProps) {
  const { body, interactive } = message;
  if (!interactive) return <TextContent message={message} {...bubbleProps} />;
  return <InteractiveBubble body={body ?? ''} interactive={interactive} {...bubbleProps} />;
}
