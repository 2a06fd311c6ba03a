import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export const MAX_FILE_SIZE_BYTES = 16 * 1024 * 1024;

/** With `isLocal`, the file is an attachment that exists only on this phone, and has no URLs. */
export type Media = Schemas['MediaRead'] & { isLocal?: true };
export type MediaRule = Schemas['MediaRule'];
export type Sticker = Schemas['StickerRead'];

export function isGif(media: Media): boolean {
  return media.type === 'image' && media.mime_type === 'image/gif';
}

export async function retryMediaDownload(client: ApiClient, mediaId: string): Promise<void> {
  await client.POST('/media/{media_id}/retry', { params: { path: { media_id: mediaId } } });
}

export function getStickersQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.stickers,
    queryFn: async ({ signal }) => unwrapResponse(await client.GET('/stickers', { signal })).items,
  });
}

export async function createSticker(client: ApiClient, mediaId: string): Promise<void> {
  await client.POST('/stickers', { body: { media_id: mediaId } });
}

export async function deleteSticker(client: ApiClient, stickerId: string): Promise<void> {
  await client.DELETE('/stickers/{sticker_id}', { params: { path: { sticker_id: stickerId } } });
}
