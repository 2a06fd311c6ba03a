import { useState } from 'react';
import { useStore } from 'zustand';

import {
  getAttachmentError,
  getAttachmentWarning,
  type MessagePart,
  splitIntoMessages,
} from './attachmentRules';
import type { Media } from '../../api/media';
import type { Capabilities } from '../../api/messageRules';
import type { PickedFile } from '../../services/MediaServices';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';

const MAX_ATTACHMENT_COUNT = 10;
const NO_ATTACHMENTS: Media[] = [];

export type Attachments = ReturnType<typeof useAttachments>;

/** The files staged in one draft. Without `capabilities`, the draft reaches no channel. */
export function useAttachments(draftKey: string, capabilities?: Capabilities) {
  const { drafts, mediaLibrary, services } = useRuntime();
  const items = useStore(drafts.store, (state) => state[draftKey]?.attachments ?? NO_ATTACHMENTS);
  const [importCount, setImportCount] = useState(0);

  const getItems = () => drafts.store.getState()[draftKey]?.attachments ?? NO_ATTACHMENTS;
  const setItems = (attachments: Media[]) =>
    drafts.updateDraft(draftKey, { attachments: attachments.length > 0 ? attachments : undefined });
  const addMedia = (media: Media) => setItems([...getItems(), media]);
  const getError = (media: Media) => getAttachmentError(media, capabilities?.media_rules);

  /** Resolves to undefined after telling the user why the file cannot be used. */
  async function importFile(file: PickedFile): Promise<Media | undefined> {
    setImportCount((count) => count + 1);
    try {
      return await mediaLibrary.importFile(file);
    } catch {
      showImportError();
      return undefined;
    } finally {
      setImportCount((count) => count - 1);
    }
  }

  async function addFiles(files: PickedFile[]): Promise<void> {
    for (const file of files) {
      if (getItems().length >= MAX_ATTACHMENT_COUNT) {
        showToast({ tone: 'warning', title: `Up to ${MAX_ATTACHMENT_COUNT} files at a time` });
        return;
      }
      const media = await importFile(file);
      if (media) addMedia(media);
    }
  }

  function pickFromGallery(): void {
    const maxCount = Math.max(MAX_ATTACHMENT_COUNT - items.length, 1);
    services.picker.pickFromGallery({ maxCount, hasVideos: true }).then(addFiles, showImportError);
  }

  function pickDocuments(): void {
    services.picker.pickDocuments().then(addFiles, showImportError);
  }

  function removeMedia(media: Media): void {
    mediaLibrary.playback.stopPlayback();
    setItems(getItems().filter(({ id }) => id !== media.id));
  }

  /** Empties the draft at once, so a second tap sends nothing. What cannot be queued returns to it. */
  async function sendDraft(sendPart: (part: MessagePart) => Promise<boolean>): Promise<void> {
    const getText = () => drafts.store.getState()[draftKey]?.text ?? '';
    const parts = splitIntoMessages(getText().trim(), getItems(), capabilities?.max_caption_length);
    drafts.updateDraft(draftKey, { text: '', attachments: undefined });
    mediaLibrary.playback.stopPlayback();
    for (const part of parts) {
      if (await sendPart(part)) continue;
      drafts.updateDraft(draftKey, { text: part.text + getText() });
      if (part.media) addMedia(part.media);
    }
  }

  return {
    items,
    isImporting: importCount > 0,
    isSendable: importCount === 0 && !items.some(getError),
    warning: items
      .map((media) => getAttachmentWarning(media, capabilities?.media_rules))
      .find(Boolean),
    getError,
    importFile,
    addMedia,
    addFiles,
    pickFromGallery,
    pickDocuments,
    removeMedia,
    sendDraft,
  };
}

export function showImportError(): void {
  const detail = 'It may be damaged, or this phone may be out of space.';
  showToast({ tone: 'error', title: 'Couldn’t add the file', detail });
}
