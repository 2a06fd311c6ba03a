import Zap from 'lucide-react-native/icons/zap';
import { useMemo, useState } from 'react';

import { QuickReplyRow } from './QuickReplyRow';
import { QuickReplySheet } from './QuickReplySheet';
import type { QuickReply } from '../../api/quickReplies';
import type { Composer } from '../../hooks/composer/useComposer';
import { useQuickReplies } from '../../hooks/quickReplies/useQuickReplies';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { fillQuickReply, findShortcutQuery, searchQuickReplies } from '../../lib/quickReplies';
import type { ComposerFeature } from '../composer/composerFeature';
import { SuggestionCard } from '../composer/SuggestionCard';

const MAX_SUGGESTION_COUNT = 20;

export function useQuickReplyFeature(composer: Composer): ComposerFeature {
  const { text, cursorIndex } = composer;
  const contactName = composer.conversation.contact.name;
  const agentName = useCurrentUser().name;
  const { data } = useQuickReplies();
  const [isOpen, setIsOpen] = useState(false);
  const replies = useMemo(
    () =>
      (data ?? []).map((reply) => ({
        ...reply,
        body: fillQuickReply(reply.body, { contactName, agentName }),
      })),
    [data, contactName, agentName],
  );
  const shortcut = findShortcutQuery(text, cursorIndex);
  const matches = shortcut ? searchQuickReplies(replies, shortcut.query) : [];

  function insertReply({ body }: QuickReply): void {
    const prefix = text.slice(0, shortcut?.startIndex ?? cursorIndex);
    const separator = /\S$/.test(prefix) ? ' ' : '';
    composer.setText(prefix + separator + body + text.slice(cursorIndex));
    composer.focusInput();
  }

  return {
    tiles: [{ label: 'Quick reply', icon: Zap, hue: 'orange', onPress: () => setIsOpen(true) }],
    suggestions: matches.length > 0 && (
      <SuggestionCard>
        {matches.slice(0, MAX_SUGGESTION_COUNT).map((reply) => (
          <QuickReplyRow key={reply.id} reply={reply} lineCount={1} onSelect={insertReply} />
        ))}
      </SuggestionCard>
    ),
    overlay: (
      <QuickReplySheet
        isOpen={isOpen}
        replies={replies}
        onSelect={insertReply}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
