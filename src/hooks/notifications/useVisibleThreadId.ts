import { type NavigationState, useNavigationState } from '@react-navigation/native';

const THREAD_ID_PARAMS: Partial<Record<string, string>> = {
  Conversation: 'conversationId',
  Connection: 'connectionId',
  TeamThread: 'channelKey',
};

/** The id of the thread that the top screen of the enclosing stack shows. */
export function useVisibleThreadId(): string | undefined {
  return useNavigationState(({ routes, index }: NavigationState) => {
    const route = routes[index];
    const paramName = route && THREAD_ID_PARAMS[route.name];
    return paramName && (route.params as Record<string, string>)[paramName];
  });
}
