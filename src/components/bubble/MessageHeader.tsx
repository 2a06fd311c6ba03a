import Bot from 'lucide-react-native/icons/bot';
import Forward from 'lucide-react-native/icons/forward';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { BubbleLabel } from './BubbleLabel';
import { QuoteBox } from './QuoteBox';
import type { Message } from '../../api/messages';
import type { Schemas } from '../../api/types';
import { useThreadContext } from '../../hooks/thread/useThreadContext';
import { spacing } from '../../theme/tokens';
import { Touchable } from '../../ui/Touchable';

type Props = { message: Message };

const referralLabels: Record<Schemas['Referral']['kind'], string> = {
  ad: 'From your ad',
  post: 'From your post',
  story_reply: 'Replied to your story',
  story_mention: 'Mentioned you in a story',
};

export function hasMessageHeader(message: Message): boolean {
  return Boolean(message.reply_to) || getLabels(message, '').length > 0;
}

export function MessageHeader({ message }: Props) {
  const { getSenderName, goToMessage } = useThreadContext();
  const labels = getLabels(message, getSenderName(message));
  const quote = message.reply_to;

  return (
    <>
      {labels.map((label) => (
        <BubbleLabel key={label.label} {...label} />
      ))}
      {quote && (
        <Touchable
          aria-label="Go to quoted message"
          onPress={() => goToMessage(quote.id)}
          style={[styles.quote, labels.length > 0 && styles.quoteAfterLabel]}
        >
          <QuoteBox title={getSenderName(quote)} message={quote} />
        </Touchable>
      )}
    </>
  );
}

function getLabels(message: Message, senderName: string): ComponentProps<typeof BubbleLabel>[] {
  const referral = message.details?.referral;
  return [
    message.direction === 'note' && { icon: Lock, label: `Internal note · ${senderName}` },
    message.is_automatic && { icon: Bot, label: 'Automatic message' },
    message.is_forwarded && { icon: Forward, label: 'Forwarded' },
    referral && {
      icon: Megaphone,
      label: [referralLabels[referral.kind], referral.headline].filter(Boolean).join(' · '),
    },
  ].flatMap((label) => label || []);
}

const styles = StyleSheet.create({
  quote: { minWidth: 140, margin: 5, marginBottom: -spacing.xxs },
  quoteAfterLabel: { marginTop: spacing.md },
});
