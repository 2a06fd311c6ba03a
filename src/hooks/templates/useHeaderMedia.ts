import { useEffect } from 'react';

import type { Conversation } from '../../api/conversations';
import type { Template } from '../../api/templates';
import type { PickedFile } from '../../services/MediaServices';
import { useConnection } from '../conversation/useConnection';
import { showImportError, useAttachments } from '../media/useAttachments';
import { useRuntime } from '../session/useRuntime';

export type HeaderMedia = ReturnType<typeof useHeaderMedia>;

/** The file is staged in a draft of its own, because the media library deletes unreferenced files. */
export function useHeaderMedia(conversation: Conversation, template: Template) {
  const { drafts, services } = useRuntime();
  const draftKey = `${conversation.id}-${template.id}`;
  const attachments = useAttachments(draftKey, useConnection(conversation)?.capabilities);
  const type = template.header_media_type;
  const [media] = attachments.items;
  const error =
    media && (media.type === type ? attachments.getError(media) : `This template needs a ${type}.`);

  useEffect(() => () => drafts.removeDraft(draftKey), [drafts, draftKey]);

  async function replaceFile([file]: PickedFile[]): Promise<void> {
    const importedMedia = file && (await attachments.importFile(file));
    if (importedMedia) drafts.updateDraft(draftKey, { attachments: [importedMedia] });
  }

  function pickFile(): void {
    const selection =
      type === 'document'
        ? services.picker.pickDocuments()
        : services.picker.pickFromGallery({ maxCount: 1, hasVideos: type === 'video' });
    selection.then(replaceFile, showImportError);
  }

  const { isImporting } = attachments;
  return { type, media: error ? undefined : media, error, isImporting, pickFile };
}
