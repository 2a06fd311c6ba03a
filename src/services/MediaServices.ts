/**
 * A root and the names below it. iOS moves the app's directories on update, so no URI is stored.
 * The system may empty `cache` when space runs low, and never `document`.
 */
export type FilePath = readonly [root: 'document' | 'cache', ...names: string[]];

export type Transfer = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
};

export type DirectoryInfo = { name: string; sizeBytes: number; modifiedAt: number };

export type FileService = {
  /** Resolves to the size in bytes. */
  copyFile(sourceUri: string, path: FilePath): Promise<number>;
  findUri(path: FilePath): Promise<string | undefined>;
  listDirectories(path: FilePath): Promise<DirectoryInfo[]>;
  removeDirectory(path: FilePath): Promise<void>;
  /** Sends the file as the form field "file". Resolves for every status code. */
  uploadFile(path: FilePath, transfer: Transfer): Promise<Response>;
  /** Resolves to the file's URI. A failed download leaves nothing at `path`. */
  downloadFile(path: FilePath, transfer: Transfer): Promise<string>;
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  clearImageCache(): Promise<void>;
};

export type PickedFile = {
  type: 'image' | 'video' | 'audio' | 'sticker' | 'document';
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes?: number;
  width?: number;
  height?: number;
  durationMs?: number;
  waveform?: number[];
};

export type GalleryOptions = { maxCount: number; hasVideos: boolean };

/** The pick functions resolve to an empty array when the user cancels. */
export type PickerService = {
  pickFromGallery(options: GalleryOptions): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  /** Resolves to an upright, scaled-down copy without EXIF data. A GIF photo keeps its frames. */
  compressImage(file: PickedFile): Promise<PickedFile>;
  /** Resolves to the URI of a temporary image of the video's first frame. */
  createVideoPoster(videoUri: string): Promise<string>;
  loadAssetUri(assetModule: number): Promise<string>;
};

export type PlayerStatus = { isPlaying: boolean; positionMs: number };

export type PlayerListener = {
  onStatus(status: PlayerStatus): void;
  onFinish(): void;
  onError(): void;
};

export type AudioPlayer = {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  setRate(rate: number): void;
  release(): void;
};

export type MicrophoneService = {
  /** True when only the system settings can grant access. It shows no prompt. */
  isDenied(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
};

export type MediaServices = {
  files: FileService;
  picker: PickerService;
  microphone: MicrophoneService;
  createAudioPlayer(uri: string, listener: PlayerListener): AudioPlayer;
};
