import type { ForwardedContent } from './forwardedContent';
import type { ForwardSection } from './forwardTarget';
import { useConversationTargets } from './useConversationTargets';
import { useTeamForwardTargets } from '../teamChat/useTeamForwardTargets';

/** One section of the target picker for each kind of destination. */
export function useForwardSections(content: ForwardedContent, search: string) {
  const { query, targets } = useConversationTargets(content, search);
  const sections: ForwardSection[] = [
    { title: 'Team chat', data: useTeamForwardTargets(content, search) },
    { title: 'Conversations', data: targets ?? [] },
  ];
  return {
    query,
    isLoaded: targets !== undefined,
    sections: sections.filter(({ data }) => data.length > 0),
  };
}
