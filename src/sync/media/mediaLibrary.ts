import { createAttachments } from './attachments';
import { createDownloadCache } from './downloadCache';
import { createPlayback } from './playback';
import { createTransfers } from './transfers';
import type { Media } from '../../api/media';
import { createTimer } from '../../lib/timer';
import type { MediaServices, PickedFile } from '../../services/MediaServices';
import type { Drafts } from '../../stores/drafts';
import type { OutboundQueue } from '../../stores/outboundQueue';
import { getDefinition, type Operation } from '../operations/operations';

// Long enough for an attachment to move from the picker to a draft, or from there to the queue.
export const CLEANUP_DELAY_MS = 30_000;

type Options = {
  services: MediaServices;
  serverUrl: string;
  token: string;
  userId: string;
  queue: OutboundQueue<Operation>;
  drafts: Drafts;
  signal: AbortSignal;
};

export type MediaLibrary = ReturnType<typeof createMediaLibrary>;

/** One user's files on this phone. */
export function createMediaLibrary({ services, userId, queue, drafts, ...options }: Options) {
  const { files, picker } = services;
  const transfers = createTransfers(options);
  const cache = createDownloadCache(files, transfers, userId);
  const attachments = createAttachments({ files, picker, transfers, cache, userId });
  const cleanupTimer = createTimer(
    () => void attachments.removeUnused(getUsedIds()),
    options.signal,
  );

  const getStore = (media: Media) => (media.isLocal ? attachments : cache);
  const loadUri = (media: Media) => getStore(media).loadUri(media);
  const getMediaId = (item: Operation) => getDefinition(item).getMedia?.(item.payload)?.id;
  const scheduleCleanup = () => cleanupTimer.restart(CLEANUP_DELAY_MS);

  function getUsedIds(): Set<string> {
    const staged = Object.values(drafts.store.getState()).flatMap(
      (draft) => draft?.attachments ?? [],
    );
    const queuedIds = queue.store.getState().items.flatMap((item) => getMediaId(item) ?? []);
    return new Set([...staged.map((media) => media.id), ...queuedIds]);
  }

  /** The file is deleted unless it soon becomes part of a draft, a queue item or an upload. */
  async function importFile(file: PickedFile): Promise<Media> {
    const isImage = file.type === 'image' || file.type === 'sticker';
    const source = isImage ? await picker.compressImage(file) : file;
    scheduleCleanup();
    return attachments.importFile(source);
  }

  /** A message with a caption stays as unsent, so that its text is not lost. */
  async function cancelUpload(mediaId: string): Promise<void> {
    transfers.cancelTransfer(mediaId);
    const item = queue.store.getState().items.find((queued) => getMediaId(queued) === mediaId);
    if (!item) return;
    if (!getDefinition(item).getTypedText?.(item.payload)) return queue.removeItem(item.id);
    await queue.updateItem(item.id, {
      state: 'failed',
      failureReason: 'You cancelled the upload.',
    });
  }

  async function shareMedia(media: Media): Promise<void> {
    await loadUri(media);
    await files.shareFile(getStore(media).getPath(media), media.mime_type);
  }

  queue.store.subscribe(scheduleCleanup);
  drafts.store.subscribe(scheduleCleanup);
  scheduleCleanup();

  return {
    progressStore: transfers.progressStore,
    playback: createPlayback(services, loadUri, options.signal),
    importFile,
    uploadMedia: attachments.uploadMedia,
    cancelUpload,
    loadUri,
    loadAttachmentImageUri: attachments.loadImageUri,
    shareMedia,
    measureCache: cache.measureCache,
    clearCache: cache.clearCache,
    eraseFiles: () => Promise.all([cache.clearCache(), attachments.removeAll()]),
  };
}
