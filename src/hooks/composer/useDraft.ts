import { useStore } from 'zustand';

import type { Draft } from '../../stores/drafts';
import { useRuntime } from '../session/useRuntime';

const EMPTY_DRAFT: Draft = { text: '' };

export function useDraft(key: string) {
  const { drafts } = useRuntime();
  const draft = useStore(drafts.store, (state) => state[key]) ?? EMPTY_DRAFT;
  const updateDraft = (update: Partial<Draft>) => drafts.updateDraft(key, update);

  /**
   * Empties the input at once, so that a second tap finds nothing to send, and restores the text
   * if `send` resolves to false.
   */
  async function submitDraftText(send: (text: string) => Promise<boolean>): Promise<boolean> {
    const getText = () => drafts.store.getState()[key]?.text ?? '';
    const text = getText();
    if (!text.trim()) return false;
    updateDraft({ text: '' });
    const isStored = await send(text.trim());
    if (!isStored) updateDraft({ text: text + getText() });
    return isStored;
  }

  return { draft, updateDraft, submitDraftText };
}
