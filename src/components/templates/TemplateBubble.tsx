import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';

import type { Media } from '../../api/media';
import type { FilledTemplate } from '../../api/templates';
import { useOpenViewer } from '../../hooks/media/useOpenViewer';
import { formatTemplateName, formatTemplateText } from '../../hooks/templates/templateText';
import { BubbleFrame } from '../bubble/BubbleFrame';
import { BubbleText } from '../bubble/BubbleText';
import { ButtonBubble } from '../bubble/ButtonBubble';
import type { MessageContentProps } from '../bubble/contents/MessageContentProps';
import { MediaBubble } from '../media/MediaBubble';

const buttonIcons = { quick_reply: undefined, url: ExternalLink, phone_number: Phone };

type Props = Omit<MessageContentProps, 'message'> & {
  template: FilledTemplate;
  body: string;
  media?: Media | null;
  /** Undefined in a preview. */
  sentAt?: string;
};

export function TemplateBubble({ template, body, media, sentAt, footer, ...props }: Props) {
  const { openItem } = useOpenViewer();
  const text = formatTemplateText(template, body);
  const buttons = template.buttons.map(({ title, kind }) => ({ title, icon: buttonIcons[kind] }));
  const frame = { ...props.frame, isJoinedBelow: buttons.length > 0 };

  return (
    <ButtonBubble buttons={buttons}>
      {media ? (
        <MediaBubble
          messageId={media.id}
          media={media}
          caption={text}
          frame={frame}
          footer={footer}
          onOpen={() =>
            openItem({ media, sentAt, title: formatTemplateName(template.name), caption: body })
          }
        />
      ) : (
        <BubbleFrame {...frame}>
          <BubbleText text={text} footer={footer} />
        </BubbleFrame>
      )}
    </ButtonBubble>
  );
}
