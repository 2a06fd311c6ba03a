import type { createApi } from './chat/api.js';
import type { createChat } from './chat/chat.js';
import type { createStorage } from './chat/storage.js';
import type { createStore } from './chat/store.js';
import type { components } from '../../../../../src/api/schema';

type Schemas = components['schemas'];

export type Config = Schemas['WidgetConfig'];
export type Message = Schemas['VisitorMessage'];
export type MessagePage = Schemas['Page_VisitorMessage_'];
export type Media = Schemas['VisitorMedia'];
export type Quote = Schemas['VisitorQuote'];
export type Receipt = Schemas['VisitorReceipt'];
export type TextRequest = Schemas['VisitorTextCreate'];

export type Api = ReturnType<typeof createApi>;
export type Chat = ReturnType<typeof createChat>;
export type ChatStorage = ReturnType<typeof createStorage>;
export type Store = ReturnType<typeof createStore>;

export type ServerFrame =
  | { type: 'ready' | 'pong' }
  | { type: 'message'; data: Message }
  | { type: 'typing'; is_typing: boolean };

/** For a file, `body` is its name. */
export type Draft = { body: string; quote?: Quote; optionIndex?: number };

export type UnsentMessage = Draft & {
  clientId: string;
  createdAt: number;
  isFile: boolean;
  /** Set once the server has refused the message. */
  error?: string;
};

/** A stored or unsent message, as the thread shows it. */
export type Entry = Partial<Omit<Message, 'status'>> &
  Quote & { created_at: string; status: Message['status'] | 'sending' | 'failed'; error?: string };

export type State = {
  isOpen: boolean;
  connection: 'idle' | 'loading' | 'online' | 'reconnecting';
  /** Oldest first. */
  messages: Message[];
  unsentMessages: UnsentMessage[];
  olderCursor: string | null;
  isAgentTyping: boolean;
  menuMessageId: string | null;
  composerTarget: { mode: 'reply' | 'edit'; message: Quote } | null;
  error: string | null;
};
