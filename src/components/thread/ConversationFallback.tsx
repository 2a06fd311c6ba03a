import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';

import { ThreadFallback } from './ThreadFallback';
import { hasErrorCode } from '../../api/errors';
import { useDraft } from '../../hooks/composer/useDraft';
import { EmptyView } from '../../ui/EmptyView';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { copyText } from '../common/copyText';

type Props = { conversationId: string; query: UseQueryResult };

/** The screen while the conversation is loading, or after the user has lost access to it. */
export function ConversationFallback({ conversationId, query }: Props) {
  const navigation = useNavigation();
  const { text } = useDraft(conversationId).draft;
  const goBack = () => navigation.goBack();
  const action = text
    ? { label: 'Copy my draft', icon: Copy, onPress: () => void copyText(text) }
    : { label: 'Go back', onPress: goBack };

  return (
    <Screen background="wallpaper" edges={['bottom']}>
      <StackHeader hasDivider title="Conversation" background="threadHeader" onBack={goBack} />
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyView
          icon={Lock}
          title="No longer available"
          message="This conversation was moved out of your queues, or deleted."
          action={action}
        />
      ) : (
        <ThreadFallback query={query} />
      )}
    </Screen>
  );
}
