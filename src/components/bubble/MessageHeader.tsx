import Bot from 'lucide-react-native/icons/bot';
import Forward from 'lucide-react-native/icons/forward';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { BubbleLabel } from './BubbleLabel';
import { BubbleTouchable } from './BubbleTouchable';
import { QuoteBox } from './QuoteBox';
import type { Message } from '../../api/messages';
import { formatTemplateName } from '../../hooks/templates/templateText';
import { useThreadContext } from '../../hooks/thread/useThreadContext';
import { spacing } from '../../theme/tokens';
import { ReferralCard } from '../media/ReferralCard';

type Props = { message: Message };

export function hasMessageHeader(message: Message): boolean {
  return (
    Boolean(message.reply_to ?? message.details?.referral) || getLabels(message, '').length > 0
  );
}

export function MessageHeader({ message }: Props) {
  const { getSenderName, goToMessage } = useThreadContext();
  const labels = getLabels(message, getSenderName(message));
  const quote = message.reply_to;

  return (
    <>
      {message.details?.referral && <ReferralCard referral={message.details.referral} />}
      {labels.map((label) => (
        <BubbleLabel key={label.label} {...label} />
      ))}
      {quote && (
        <BubbleTouchable
          aria-label="Go to quoted message"
          onPress={() => goToMessage(quote.id)}
          style={[styles.quote, labels.length > 0 && styles.quoteAfterLabel]}
        >
          <QuoteBox title={getSenderName(quote)} message={quote} />
        </BubbleTouchable>
      )}
    </>
  );
}

function getLabels(message: Message, senderName: string): ComponentProps<typeof BubbleLabel>[] {
  return [
    message.direction === 'note' && { icon: Lock, label: `Internal note · ${senderName}` },
    message.is_automatic && { icon: Bot, label: 'Automatic message' },
    message.is_forwarded && { icon: Forward, label: 'Forwarded' },
    message.template && {
      icon: LayoutTemplate,
      label: `Template · ${formatTemplateName(message.template.name)}`,
    },
  ].flatMap((label) => label || []);
}

const styles = StyleSheet.create({
  quote: { minWidth: 140, margin: 5, marginBottom: -spacing.xxs },
  quoteAfterLabel: { marginTop: spacing.md },
});
