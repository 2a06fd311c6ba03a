import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { QueryFallback } from '../../components/common/QueryFallback';
import { useConversation } from '../../hooks/conversation/useConversation';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

type Props = StaticScreenProps<{ conversationId: string; messageId?: string }>;

export function ConversationScreen({ route }: Props) {
  const navigation = useNavigation();
  const query = useConversation(route.params.conversationId);
  return (
    <Screen>
      <StackHeader
        title={query.data?.contact.name ?? 'Conversation'}
        onBack={() => navigation.goBack()}
      />
      {!query.data && <QueryFallback query={query} />}
    </Screen>
  );
}
