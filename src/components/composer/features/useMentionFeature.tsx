import type { User } from '../../../api/users';
import { useShortNames } from '../../../hooks/directory/useShortNames';
import { findMentionQuery, insertMention, matchesMentionQuery } from '../../../lib/mentions';
import type { ComposerFeature } from '../composerFeature';
import { MentionList } from '../MentionList';

type Options = {
  text: string;
  cursorIndex: number;
  mentionableUsers: User[];
  setText: (text: string) => void;
  focusInput?: () => void;
};

/** Lists the users who match the "@" that is being typed. */
export function useMentionFeature(options: Options): ComposerFeature {
  const { text, cursorIndex, mentionableUsers, setText, focusInput } = options;
  const shortNames = useShortNames();
  const mention = findMentionQuery(text, cursorIndex);
  if (!mention) return {};
  const users = mentionableUsers.filter(({ name }) => matchesMentionQuery(name, mention.query));

  const selectUser = (user: User) => {
    setText(insertMention(text, mention, shortNames[user.id] ?? user.name));
    focusInput?.();
  };

  return {
    suggestions: users.length > 0 && (
      <MentionList users={users} query={mention.query} onSelect={selectUser} />
    ),
  };
}
