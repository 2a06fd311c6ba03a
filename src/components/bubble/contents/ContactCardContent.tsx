import Copy from 'lucide-react-native/icons/copy';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';

import { getFirstName } from '../../../lib/getFirstName';
import { Icon } from '../../../ui/Icon';
import { getBubbleColors } from '../bubbleTones';
import { ButtonBubble } from '../ButtonBubble';
import type { MessageContentProps } from './MessageContentProps';
import { UnavailableContent } from './UnavailableContent';
import { copyText } from '../../common/copyText';
import { BubbleFrame, FIXED_BUBBLE_WIDTH } from '../BubbleFrame';
import { BubbleTileRow } from '../BubbleTileRow';

export function ContactCardContent(props: MessageContentProps) {
  const { message, frame, footer } = props;
  const cards = message.details?.contact_cards ?? [];
  if (cards.length === 0) return <UnavailableContent {...props} />;

  const tile = <Icon icon={UserRound} color={getBubbleColors(frame.tone).accent} />;
  const buttons = cards.flatMap(({ name, phones }) =>
    phones.map((phone) => ({
      title: cards.length > 1 ? `${getFirstName(name)} · ${phone}` : phone,
      icon: Copy,
      onPress: () => void copyText(phone),
    })),
  );

  return (
    <ButtonBubble buttons={buttons}>
      <BubbleFrame {...frame} isJoinedBelow={buttons.length > 0} style={styles.frame}>
        {cards.map(({ name }, index) => (
          <BubbleTileRow
            key={index}
            tile={tile}
            title={name}
            detail="Contact"
            footer={index === cards.length - 1 ? footer : undefined}
          />
        ))}
      </BubbleFrame>
    </ButtonBubble>
  );
}

const styles = StyleSheet.create({
  frame: { width: FIXED_BUBBLE_WIDTH },
});
