import { getAttachmentError, getAttachmentWarning, splitIntoMessages } from './attachmentRules';
import { buildMedia } from '../../../test/mediaFactories';
import { MAX_FILE_SIZE_BYTES, type Media, type MediaRule } from '../../api/media';

const rules: MediaRule[] = [
  { type: 'image', mime_types: ['image/jpeg'], max_size_bytes: 1024 },
  {
    type: 'document',
    mime_types: ['application/pdf', 'text/plain'],
    max_size_bytes: MAX_FILE_SIZE_BYTES,
  },
];
const photo = buildMedia({ type: 'image' });
const recording = buildMedia({ type: 'audio' });

test.each<[string, Partial<Media>]>([
  ['a file at the size limit', { size_bytes: MAX_FILE_SIZE_BYTES }],
  ['a photo that the server converts', { type: 'image', mime_type: 'image/png' }],
  ['CSV as plain text', { mime_type: 'text/csv' }],
])('accepts %s', (_name, fields) => {
  expect(getAttachmentError(buildMedia(fields), rules)).toBeUndefined();
});

test.each<[Partial<Media>, string]>([
  [{ size_bytes: 0 }, 'results.pdf is empty.'],
  [{ size_bytes: MAX_FILE_SIZE_BYTES + 1 }, 'results.pdf is over the 16 MB limit.'],
  [{ type: 'video' }, 'Video is a kind of file that this channel doesn’t take.'],
])('refuses %o', (fields, expectedError) => {
  expect(getAttachmentError(buildMedia(fields), rules)).toBe(expectedError);
});

test.each([
  ['image/gif', 1024, false],
  ['image/gif', 1023, true],
  ['image/jpeg', 1024, true],
])(
  'a channel that takes %s up to %i bytes warns of a 1024-byte GIF: %s',
  (mimeType, maxSizeBytes, expected) => {
    const gif = buildMedia({ type: 'image', mime_type: 'image/gif', size_bytes: 1024 });
    const rule: MediaRule = { type: 'image', mime_types: [mimeType], max_size_bytes: maxSizeBytes };

    expect(getAttachmentWarning(gif, [rule]) !== undefined).toBe(expected);
  },
);

test('captions the first attachment that can take a caption', () => {
  expect(splitIntoMessages('Look', [recording, photo])).toEqual([
    { text: '', media: recording },
    { text: 'Look', media: photo },
  ]);
});

test('sends text that is too long for a caption as its own message', () => {
  expect(splitIntoMessages('Look', [photo], 3)).toEqual([
    { text: 'Look' },
    { text: '', media: photo },
  ]);
});
