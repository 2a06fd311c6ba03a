import type { Connection } from '../../api/connections';
import type { Conversation } from '../../api/conversations';
import { useConnections } from '../directory/useDirectory';

/** Undefined until the connections have loaded, and for an archived connection. */
export function useConnection(
  conversation: Pick<Conversation, 'connection_id'>,
): Connection | undefined {
  return useConnections().find(({ id }) => id === conversation.connection_id);
}
