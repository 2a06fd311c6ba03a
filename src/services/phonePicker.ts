import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';

import { createVideoPoster } from './createVideoPoster';
import type { PickedFile, PickerService } from './MediaServices';

const MAX_PHOTO_SIDE = 2560;
const MAX_STICKER_SIDE = 512;
const JPEG_QUALITY = 0.85;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export const phonePicker: PickerService = {
  pickFromGallery: async ({ maxCount, hasVideos }) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: hasVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      videoExportPreset: VideoExportPreset.H264_960x540,
    });
    return (assets ?? []).map((asset) => ({
      type: asset.type === 'video' ? 'video' : 'image',
      uri: asset.uri,
      fileName: asset.type === 'video' ? 'video.mp4' : 'photo.jpg',
      mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
      sizeBytes: asset.fileSize,
      width: asset.width,
      height: asset.height,
      durationMs: asset.duration ?? undefined,
    }));
  },

  pickDocuments: async () => {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, size, mimeType = UNKNOWN_MIME_TYPE }) => ({
      type: getFileType(mimeType),
      uri,
      fileName: name,
      mimeType,
      sizeBytes: size,
    }));
  },

  compressImage: async (file) => {
    const { type, uri, mimeType } = file;
    if (type === 'image' && mimeType === 'image/gif') return { ...file, fileName: 'animation.gif' };

    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const maxSide = type === 'sticker' ? MAX_STICKER_SIDE : MAX_PHOTO_SIDE;
    if (Math.max(original.width, original.height) > maxSide) {
      context.resize(original.width > original.height ? { width: maxSide } : { height: maxSide });
    }
    const image = await context.renderAsync();
    // JPEG would turn transparent pixels black.
    const format =
      type === 'sticker' || mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
    for (const nativeObject of [original, image, context]) nativeObject.release();
    return { ...result, type, fileName: `photo.${format}`, mimeType: `image/${format}` };
  },

  createVideoPoster,

  loadAssetUri: async (assetModule) => {
    // In an Android release build, fromModule reports a drawable's name as an image's localUri.
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
    return asset.localUri ?? uri;
  },
};

/** A format that the server cannot decode, such as AVI or TIFF, is sent as a document. */
function getFileType(mimeType: string): PickedFile['type'] {
  if (/^image\/(jpeg|png|gif|webp|heic|heif)$/.test(mimeType)) return 'image';
  if (/^video\/(mp4|quicktime|3gpp|webm|x-m4v|x-matroska)/.test(mimeType)) return 'video';
  const isAudio = /^audio\/(x-|vnd\.)?(aac|amr|flac|m4a|mp3|mp4|mpeg|ogg|opus|wav|webm)/.test(
    mimeType,
  );
  return isAudio ? 'audio' : 'document';
}
