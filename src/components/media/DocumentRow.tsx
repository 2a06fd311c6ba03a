import FileText from 'lucide-react-native/icons/file-text';

import { FileRow } from './FileRow';
import { ProgressRing } from './ProgressRing';
import { UploadControl } from './UploadControl';
import type { Media } from '../../api/media';
import { getMediaLabel } from '../../hooks/media/attachmentRules';
import { useShareMedia, useTransferProgress } from '../../hooks/media/useMediaFile';
import { formatFileSize } from '../../lib/formatFileSize';
import { controlSize } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import type { FooterContent } from '../bubble/BubbleFooter';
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
    return <FileRow {...rowProps} tile={tile} />;
  }
  return (
    <BubbleTouchable aria-label={`Open ${title}`} onPress={() => shareMedia(media)}>
      <FileRow {...rowProps} tile={<Icon icon={FileText} color={accent} />} />
    </BubbleTouchable>
  );
}
