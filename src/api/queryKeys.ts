/** The first element of every query key. Each query appends its parameters. */
export const queryKeys = {
  appointments: ['appointments'],
  company: ['company'],
  connections: ['connections'],
  contact: ['contact'],
  contactCount: ['contactCount'],
  contactLists: ['contactLists'],
  conversation: ['conversation'],
  conversationLists: ['conversationLists'],
  deal: ['deal'],
  dealLists: ['dealLists'],
  dealTotals: ['dealTotals'],
  inboxCounts: ['inboxCounts'],
  livePanel: ['livePanel'],
  passwordLink: ['passwordLink'],
  professionals: ['professionals'],
  queues: ['queues'],
  quickReplies: ['quickReplies'],
  regionOptions: ['regionOptions'],
  report: ['report'],
  scheduledMessages: ['scheduledMessages'],
  stages: ['stages'],
  stickers: ['stickers'],
  tags: ['tags'],
  teamChannels: ['teamChannels'],
  teamThread: ['teamThread'],
  templates: ['templates'],
  thread: ['thread'],
  users: ['users'],
} as const;

/** Options for a query that is not worth keeping offline, such as a search. */
export const transientQueryOptions = {
  staleTime: 0,
  gcTime: 60_000,
  meta: { isTransient: true },
} as const;
