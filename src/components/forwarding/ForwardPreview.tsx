import { StyleSheet, View } from 'react-native';

import { buildMessagePreview, type Message } from '../../api/messages';
import { spacing } from '../../theme/tokens';
import { BubbleToneContext } from '../bubble/bubbleTones';
import { QuoteBox } from '../bubble/QuoteBox';

export function ForwardPreview({ message }: { message: Message }) {
  const isNote = message.direction === 'note';
  return (
    <View style={styles.preview}>
      <BubbleToneContext value={isNote ? 'note' : 'inbound'}>
        <QuoteBox
          title={isNote ? 'Internal note' : 'Message'}
          message={buildMessagePreview(message)}
        />
      </BubbleToneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
