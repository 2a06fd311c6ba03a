import UserRound from 'lucide-react-native/icons/user-round';

import type { MessageContentProps } from './MessageContentProps';
import { UnavailableContent } from './UnavailableContent';
import { copyText } from '../../common/copyText';
import { BubbleFooter } from '../BubbleFooter';
import { BubbleFrame } from '../BubbleFrame';
import { BubbleTileRow, tileFooterStyle } from '../BubbleTileRow';

export function ContactCardContent(props: MessageContentProps) {
  const { message, frame, footer } = props;
  const cards = message.details?.contact_cards ?? [];
  if (cards.length === 0) return <UnavailableContent {...props} />;

  return (
    <BubbleFrame {...frame}>
      {cards.map(({ name, phones }, index) => (
        <BubbleTileRow
          key={index}
          icon={UserRound}
          title={name}
          links={phones.map((phone) => ({ label: phone, onPress: () => void copyText(phone) }))}
        />
      ))}
      {footer && <BubbleFooter {...footer} style={tileFooterStyle} />}
    </BubbleFrame>
  );
}
