import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { DEFAULT_LIST_LABEL } from '../../hooks/interactive/interactiveSchema';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { BubbleFrame } from '../bubble/BubbleFrame';
import { BubbleText } from '../bubble/BubbleText';
import { ButtonBubble } from '../bubble/ButtonBubble';
import type { MessageContentProps } from '../bubble/contents/MessageContentProps';

type Props = Omit<MessageContentProps, 'message'> & {
  body: string;
  interactive: Schemas['Interactive'];
};

export function InteractiveBubble({ body, interactive, frame, footer }: Props) {
  const [isListOpen, setIsListOpen] = useState(false);
  const { kind, options } = interactive;
  const listLabel = interactive.list_label || DEFAULT_LIST_LABEL;
  const listButton = { title: listLabel, icon: List, onPress: () => setIsListOpen(true) };

  return (
    <>
      <ButtonBubble buttons={kind === 'list' ? [listButton] : options}>
        <BubbleFrame {...frame} isJoinedBelow>
          <BubbleText text={body} footer={footer} />
        </BubbleFrame>
      </ButtonBubble>
      {kind === 'list' && (
        // A touch in a modal bubbles to its React ancestors, and a scheduled bubble is pressable.
        <View onStartShouldSetResponder={() => true}>
          <Sheet
            isFlush
            isOpen={isListOpen}
            title={listLabel}
            subtitle="The customer picks one of these"
            onClose={() => setIsListOpen(false)}
          >
            {options.map(({ title, description }, index) => (
              <ListRow
                key={index}
                title={title}
                subtitle={description}
                gutter={spacing.xl}
                hasDivider={index > 0}
              />
            ))}
          </Sheet>
        </View>
      )}
    </>
  );
}
