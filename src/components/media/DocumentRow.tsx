import FileText from 'lucide-react-native/icons/file-text';

import { ProgressRing } from './ProgressRing';
import { UploadControl } from './UploadControl';
import type { Media } from '../../api/media';
import { getMediaLabel } from '../../hooks/media/attachmentRules';
import { useShareMedia } from '../../hooks/media/useShareMedia';
import { useTransferProgress } from '../../hooks/media/useTransferProgress';
import { formatFileSize } from '../../lib/formatFileSize';
import { controlSize } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import type { FooterContent } from '../bubble/BubbleFooter';
import { BubbleTileRow } from '../bubble/BubbleTileRow';
import { useBubbleColors } from '../bubble/bubbleTones';
import { BubbleTouchable } from '../bubble/BubbleTouchable';

type Props = { media: Media; footer?: FooterContent };

export function DocumentRow({ media, footer }: Props) {
  const { accent } = useBubbleColors();
  const shareMedia = useShareMedia();
  const progress = useTransferProgress(media);
  const title = getMediaLabel(media);
  const extension = /\.(\w{1,5})$/.exec(title)?.[1]?.toUpperCase();
  const detail = [extension, formatFileSize(media.size_bytes ?? 0)].filter(Boolean).join(' · ');
  const rowProps = { title, detail, footer };

  if (progress !== undefined) {
    const size = controlSize.action;
    const tile = media.isLocal ? (
      <UploadControl mediaId={media.id} progress={progress} size={size} />
    ) : (
      <ProgressRing progress={progress} size={size} color={accent} label="Downloading" />
    );
    return <BubbleTileRow {...rowProps} tile={tile} />;
  }
  return (
    <BubbleTouchable aria-label={`Open ${title}`} onPress={() => shareMedia(media)}>
      <BubbleTileRow {...rowProps} tile={<Icon icon={FileText} color={accent} />} />
    </BubbleTouchable>
  );
}
