import type { StaticScreenProps } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { ConversationSheet } from '../../components/conversation/ConversationSheets';
import { ConversationList } from '../../components/inbox/ConversationList';
import { EmptyInbox } from '../../components/inbox/EmptyInbox';
import { EmptyList } from '../../components/inbox/EmptyList';
import { InboxActions } from '../../components/inbox/InboxActions';
import { InboxHeader } from '../../components/inbox/InboxHeader';
import { FailedItemsNotice } from '../../components/inbox/InboxNotices';
import { RowMenu } from '../../components/inbox/RowMenu';
import { useConversationLinks } from '../../hooks/inbox/useConversationLinks';
import { useInboxCounts } from '../../hooks/inbox/useInboxCounts';
import { type RequestedQuery, useInboxQuery } from '../../hooks/inbox/useInboxQuery';
import { useNotificationTaps } from '../../hooks/notifications/useNotificationTaps';
import { triggerHaptic } from '../../lib/haptics';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

type Props = StaticScreenProps<{ query?: RequestedQuery } | undefined>;

export function InboxScreen({ route }: Props) {
  const inbox = useInboxQuery(route.params?.query);
  const counts = useInboxCounts();
  const [menuConversationId, setMenuConversationId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<ConversationSheet>();
  useConversationLinks();
  useNotificationTaps();

  const openMenu = useCallback((conversationId: string) => {
    triggerHaptic('medium');
    setMenuConversationId(conversationId);
    setOpenSheet('menu');
  }, []);

  if (counts?.has_conversations === false) {
    return (
      <Screen background="page">
        <TabHeader title="Inbox" actions={<InboxActions />} />
        <FailedItemsNotice />
        <EmptyInbox />
      </Screen>
    );
  }

  return (
    <Screen>
      <InboxHeader inbox={inbox} />
      <FailedItemsNotice />
      <ConversationList
        key={hashKey([inbox.query])}
        inboxQuery={inbox.query}
        emptyView={<EmptyList inbox={inbox} />}
        onOpenMenu={openMenu}
      />
      {menuConversationId !== undefined && (
        <RowMenu
          conversationId={menuConversationId}
          openSheet={openSheet}
          onOpenSheetChange={setOpenSheet}
        />
      )}
    </Screen>
  );
}
