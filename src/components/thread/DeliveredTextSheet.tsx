import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api/messages';
import { SectionLabel } from '../../ui/SectionLabel';
import { Sheet } from '../../ui/Sheet';
import { TextBubble } from '../bubble/TextBubble';

type Props = { isOpen: boolean; message: Message; contactName: string; onClose: () => void };

export function DeliveredTextSheet({ isOpen, message, contactName, onClose }: Props) {
  return (
    <Sheet
      isOpen={isOpen}
      title="Original message"
      subtitle="The edit didn’t reach the customer"
      onClose={onClose}
    >
      <View>
        <SectionLabel title={`${contactName} received`} />
        <View style={styles.bubble}>
          <TextBubble
            frame={{ tone: 'outbound', side: 'left' }}
            text={message.delivered_body ?? ''}
          />
        </View>
      </View>
      <View>
        <SectionLabel title="Your team sees" />
        <View style={styles.bubble}>
          <TextBubble frame={{ tone: 'team', side: 'left' }} text={message.body ?? ''} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bubble: { flexDirection: 'row' },
});
