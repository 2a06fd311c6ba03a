import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ClaimButton } from '../../components/composer/ClaimButton';
import { ComposerDock } from '../../components/composer/ComposerDock';
import { ConversationComposer } from '../../components/composer/ConversationComposer';
import { ConversationHeader } from '../../components/conversation/ConversationHeader';
import { ActivityRow } from '../../components/thread/ActivityRow';
import { ConversationFallback } from '../../components/thread/ConversationFallback';
import { ConversationThread } from '../../components/thread/ConversationThread';
import { useConversation } from '../../hooks/conversation/useConversation';
import { Screen } from '../../ui/Screen';
import { Wallpaper } from '../../ui/Wallpaper';

type Props = StaticScreenProps<{ conversationId: string; messageId?: string }>;

export function ConversationScreen({ route }: Props) {
  const { conversationId, messageId } = route.params;
  const query = useConversation(conversationId);
  const conversation = query.data;
  if (!conversation) return <ConversationFallback conversationId={conversationId} query={query} />;

  return (
    <Screen key={conversationId} background="wallpaper">
      <ConversationHeader conversation={conversation} />
      <Wallpaper style={styles.body}>
        <ConversationThread conversation={conversation} linkedMessageId={messageId} />
        <ComposerDock>
          <ActivityRow conversation={conversation} />
          <ClaimButton conversation={conversation} />
          <ConversationComposer conversation={conversation} />
        </ComposerDock>
      </Wallpaper>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
