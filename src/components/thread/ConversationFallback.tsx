import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { LostAccessView } from './LostAccessView';
import { ThreadFallback } from './ThreadFallback';
import { hasErrorCode } from '../../api/errors';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

type Props = { conversationId: string; query: UseQueryResult };

/** The screen while the conversation is loading, or after the user has lost access to it. */
export function ConversationFallback({ conversationId, query }: Props) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();

  return (
    <Screen background="wallpaper" edges={['bottom']}>
      <StackHeader hasDivider title="Conversation" background="threadHeader" onBack={goBack} />
      {hasErrorCode(query.error, 'not_found') ? (
        <LostAccessView
          draftKey={conversationId}
          message="This conversation isn’t in your queues, or it was deleted."
        />
      ) : (
        <ThreadFallback query={query} />
      )}
    </Screen>
  );
}
