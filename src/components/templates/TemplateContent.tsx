import { TemplateBubble } from './TemplateBubble';
import type { MessageContentProps } from '../bubble/contents/MessageContentProps';
import { TextContent } from '../bubble/contents/TextContent';

export function TemplateContent({ message, ...bubbleProps }: MessageContentProps) {
  if (!message.template) return <TextContent message={message} {...bubbleProps} />;
  return (
    <TemplateBubble
      {...bubbleProps}
      template={message.template}
      body={message.body ?? ''}
      media={message.media}
      sentAt={message.created_at}
    />
  );
}
