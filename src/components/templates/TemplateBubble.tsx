import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';

import type { Media } from '../../api/media';
import type { FilledTemplate } from '../../api/templates';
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
  const navigation = useNavigation();
  const text = formatTemplateText(template, body);
  const buttons = template.buttons.map(({ title, kind }) => ({ title, icon: buttonIcons[kind] }));
  const frame = { ...props.frame, isJoinedBelow: buttons.length > 0 };

  function openViewer(headerMedia: Media): void {
    const item = {
      media: headerMedia,
      senderName: formatTemplateName(template.name),
      sentAt: sentAt ?? new Date().toISOString(),
      caption: body,
    };
    navigation.navigate('MediaViewer', { items: [item], initialIndex: 0 });
  }

  return (
    <ButtonBubble buttons={buttons}>
      {media ? (
        <MediaBubble
          messageId={media.id}
          media={media}
          caption={text}
          frame={frame}
          footer={footer}
          onOpen={() => openViewer(media)}
        />
      ) : (
        <BubbleFrame {...frame}>
          <BubbleText text={text} footer={footer} />
        </BubbleFrame>
      )}
    </ButtonBubble>
  );
}
