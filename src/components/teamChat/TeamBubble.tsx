import { SourceLink } from './SourceLink';
import { buildFooter, type DisplayedTeamMessage, getTone } from './teamMessageAppearance';
import { useShortNames } from '../../hooks/directory/useShortNames';
import { useOpenTeamMedia } from '../../hooks/teamChat/useOpenTeamMedia';
import { findMentions } from '../../lib/mentions';
import type { BubbleFrameProps } from '../bubble/BubbleFrame';
import { BubbleLabel } from '../bubble/BubbleLabel';
import { TextBubble } from '../bubble/TextBubble';
import { MediaBubble } from '../media/MediaBubble';

const ERASED_TEXT = '_This forwarded message was deleted_';

export function TeamBubble(displayed: DisplayedTeamMessage) {
  const { message, author, isOwn, delivery, isFirstInRun, isLastInRun } = displayed;
  const { id, media, source } = message;
  const shortNames = useShortNames();
  const openMedia = useOpenTeamMedia(message);
  const text = message.is_erased ? ERASED_TEXT : (message.body ?? '');
  const hasName = !isOwn && isFirstInRun;

  const frame: BubbleFrameProps = {
    tone: getTone(displayed),
    side: isOwn ? 'right' : 'left',
    isFirstInRun,
    header: (hasName || source) && (
      <>
        {hasName && <BubbleLabel label={author.name} />}
        {source && <SourceLink source={source} isBelowLabel={hasName} />}
      </>
    ),
  };
  const bubbleProps = {
    frame,
    mentions: findMentions(text, message.mention_ids, shortNames),
    footer: isLastInRun || delivery ? buildFooter(displayed) : undefined,
  };

  if (!media) return <TextBubble {...bubbleProps} text={text} />;
  return (
    // The key resets the content's state when the list recycles the row for another message.
    <MediaBubble
      key={id}
      {...bubbleProps}
      messageId={id}
      media={media}
      caption={text}
      onOpen={openMedia}
    />
  );
}
