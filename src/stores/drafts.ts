import { createStore } from 'zustand';

import type { EntryStorage } from './entryStorage';
import type { Media } from '../api/media';
import type { Message, MessagePreview } from '../api/messages';

export type Draft = {
  text: string;
  isNote?: boolean;
  attachments?: Media[];
  replyTo?: MessagePreview;
  /** While set, replies are scheduled for this time. */
  scheduledFor?: string;
  /** While set, the composer shows this instead of the fields above. */
  edit?: { message: Message; text: string };
};

export function hasDraftContent(draft: Draft): boolean {
  return draft.text.trim() !== '' || draft.attachments !== undefined;
}

export type Drafts = Awaited<ReturnType<typeof loadDrafts>>;

/** Drafts by conversation id or team channel key. */
export async function loadDrafts(storage: EntryStorage<Draft>) {
  const entries = await storage.readEntries();
  const store = createStore<Partial<Record<string, Draft>>>(() =>
    Object.fromEntries(entries.map(({ key, value }) => [key, value])),
  );

  function updateDraft(key: string, update: Partial<Draft>): void {
    const draft = { text: '', ...store.getState()[key], ...update };
    if (!Object.values(draft).some(Boolean)) return removeDraft(key);
    store.setState({ [key]: draft });
    // On a full disk the draft lives on in memory, and sending it reports the error.
    storage.writeEntry(key, draft).catch(() => undefined);
  }

  function removeDraft(key: string): void {
    store.setState({ [key]: undefined });
    void storage.removeEntry(key);
  }

  return { store, updateDraft, removeDraft };
}
