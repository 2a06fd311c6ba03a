const CONVERSATION_LINK =
  /^ansero:\/\/conversations\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:[?#]|$)/;

/** Returns the conversation id, or undefined for any other URL. */
export function parseConversationLink(url: string): string | undefined {
  return CONVERSATION_LINK.exec(url.toLowerCase())?.[1];
}
