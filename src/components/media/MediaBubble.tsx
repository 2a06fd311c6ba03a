import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AudioPlayerRow } from './AudioPlayerRow';
import { DocumentRow } from './DocumentRow';
import { MediaImage } from './MediaImage';
import { PendingMediaRow } from './PendingMediaRow';
import { VisualPreview } from './VisualPreview';
import type { Media } from '../../api/media';
import { spacing } from '../../theme/tokens';
import { BubbleFrame, type BubbleFrameProps, FIXED_BUBBLE_WIDTH } from '../bubble/BubbleFrame';
import { BubbleText } from '../bubble/BubbleText';
import { FramelessBubble } from '../bubble/FramelessBubble';

const STICKER_SIZE = 128;

type Props = Omit<ComponentProps<typeof BubbleText>, 'text'> & {
  messageId: string;
  media: Media;
  caption: string | null;
  frame: BubbleFrameProps;
  /** Opens a photo or video in the viewer. */
  onOpen: () => void;
};

export function MediaBubble({ messageId, media, caption, frame, mentions, footer, onOpen }: Props) {
  const mediaProps = { media, footer: caption ? undefined : footer };
  const image = <MediaImage media={media} recyclingKey={messageId} />;

  if (media.type === 'sticker' && media.status === 'ready') {
    const sticker = <View style={styles.sticker}>{image}</View>;
    return (
      <FramelessBubble frame={frame} footer={footer}>
        {frame.header ? <BubbleFrame {...frame}>{sticker}</BubbleFrame> : sticker}
      </FramelessBubble>
    );
  }

  function renderMedia() {
    if (media.status !== 'ready') return <PendingMediaRow {...mediaProps} />;
    if (media.type === 'audio') return <AudioPlayerRow {...mediaProps} />;
    if (media.type === 'document') return <DocumentRow {...mediaProps} />;
    return (
      <VisualPreview {...mediaProps} hasHeader={Boolean(frame.header)} onPress={onOpen}>
        {image}
      </VisualPreview>
    );
  }

  return (
    <BubbleFrame {...frame} style={styles.frame}>
      <View style={Boolean(caption) && styles.aboveCaption}>{renderMedia()}</View>
      {caption ? <BubbleText text={caption} mentions={mentions} footer={footer} /> : null}
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: FIXED_BUBBLE_WIDTH },
  aboveCaption: { marginBottom: -spacing.inline },
  sticker: {
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    alignSelf: 'center',
    marginTop: spacing.xs,
  },
});
