import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { type BundledSticker, bundledStickers } from './bundledStickers';
import { StickerCell, StickerGrid } from './StickerGrid';
import { TeamStickers } from './TeamStickers';
import type { Media } from '../../api/media';
import { showImportError } from '../../hooks/media/useAttachments';
import { useRuntime } from '../../hooks/session/useRuntime';
import { Sheet } from '../../ui/Sheet';

type Props = { isOpen: boolean; onClose: () => void; onSelect: (media: Media) => void };

export function StickerSheet({ isOpen, onClose, onSelect }: Props) {
  const { mediaLibrary, services } = useRuntime();

  async function importSticker({ source }: BundledSticker): Promise<Media> {
    const uri = await services.picker.loadAssetUri(source);
    return mediaLibrary.importFile({
      type: 'sticker',
      uri,
      fileName: 'sticker.png',
      mimeType: 'image/png',
    });
  }

  function selectBundledSticker(sticker: BundledSticker): void {
    onClose();
    importSticker(sticker).then(onSelect, showImportError);
  }

  function selectTeamSticker(media: Media): void {
    onClose();
    onSelect(media);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Stickers">
      <StickerGrid>
        {bundledStickers.map((sticker) => (
          <StickerCell
            key={sticker.name}
            aria-label={`${sticker.name} sticker`}
            onPress={() => selectBundledSticker(sticker)}
          >
            <Image source={sticker.source} contentFit="contain" style={styles.image} />
          </StickerCell>
        ))}
      </StickerGrid>
      <TeamStickers onSelect={selectTeamSticker} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
