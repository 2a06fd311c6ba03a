import { buildErrorResponse, defineRoute, type Route } from './defineRoute';
import type { Media } from '../../src/api/media';
import { buildMedia } from '../mediaFactories';

/** Uploads are appended to `storedMedia`. */
export function createMediaRoutes(storedMedia: Media[] = []): Route[] {
  return [
    defineRoute('post', '/media', ({ query }) => {
      const media = buildMedia({
        type: query.get('type') as Media['type'],
        file_name: query.get('file_name'),
      });
      storedMedia.push(media);
      return { ...media, media_url: media.url };
    }),
    defineRoute('get', '/media/{media_id}', ({ id }) => {
      const media = storedMedia.find((candidate) => candidate.id === id);
      if (!media) return buildErrorResponse(404, 'not_found');
      return new Response(null, { headers: { 'Content-Length': String(media.size_bytes) } });
    }),
  ];
}
