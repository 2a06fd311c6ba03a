import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Sticker from 'lucide-react-native/icons/sticker';
import { useState } from 'react';
import { Linking } from 'react-native';

import { RecordingBar } from './RecordingBar';
import { StagedAttachments } from './StagedAttachments';
import { StickerSheet } from './StickerSheet';
import type { Media } from '../../api/media';
import type { Capabilities } from '../../api/messageRules';
import type { MessagePart } from '../../hooks/media/attachmentRules';
import { useAttachments } from '../../hooks/media/useAttachments';
import {
  MICROPHONE_DENIED_MESSAGE,
  useMicrophoneAccess,
} from '../../hooks/media/useMicrophoneAccess';
import { controlSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import type { ComposerFeature, ComposerTile } from '../composer/composerFeature';

type Options = {
  draftKey: string;
  /** Undefined for notes and team chat, which reach no channel. */
  capabilities?: Capabilities;
  isBlocked?: boolean;
  /** Resolves to whether the message was queued. */
  sendPart: (part: MessagePart) => Promise<boolean>;
};

/** Attachments, stickers and voice messages for a ComposerBar. */
export function useMediaFeature({
  draftKey,
  capabilities,
  isBlocked,
  sendPart,
}: Options): ComposerFeature {
  const navigation = useNavigation();
  const attachments = useAttachments(draftKey, capabilities);
  const microphone = useMicrophoneAccess();
  const [mode, setMode] = useState<'recording' | 'stickers'>();
  const hasAttachments = attachments.items.length > 0 || attachments.isImporting;

  const closeMode = () => setMode(undefined);
  const sendMedia = (media: Media) => void sendPart({ text: '', media });
  const openCamera = () => navigation.navigate('Camera', { draftKey });
  const canSend = (type: Media['type']) =>
    !isBlocked && (capabilities?.media_rules.some((rule) => rule.type === type) ?? true);

  async function startRecording(): Promise<void> {
    if (await microphone.requestAccess()) setMode('recording');
  }

  const tiles: (ComposerTile & { type: Media['type'] })[] = [
    {
      type: 'image',
      label: 'Gallery',
      icon: Image,
      hue: 'blue',
      onPress: attachments.pickFromGallery,
    },
    { type: 'image', label: 'Camera', icon: Camera, hue: 'red', onPress: openCamera },
    {
      type: 'document',
      label: 'Document',
      icon: FileText,
      hue: 'cyan',
      onPress: attachments.pickDocuments,
    },
    {
      type: 'sticker',
      label: 'Sticker',
      icon: Sticker,
      hue: 'green',
      onPress: () => setMode('stickers'),
    },
  ];

  return {
    tiles: tiles.filter((tile) => canSend(tile.type)),
    onSend: hasAttachments ? () => void attachments.sendDraft(sendPart) : undefined,
    isSendDisabled: !attachments.isSendable,
    strip: hasAttachments && mode !== 'recording' && (
      <StagedAttachments attachments={attachments} />
    ),
    idleButton: canSend('audio') && !microphone.isDenied && (
      <IconButton
        icon={Mic}
        label="Record voice message"
        variant="primary"
        size={controlSize.search}
        onPress={() => void startRecording()}
      />
    ),
    inputRow: mode === 'recording' && (
      <RecordingBar
        attachments={attachments}
        onSend={isBlocked ? undefined : sendMedia}
        onClose={closeMode}
      />
    ),
    sheetNotice: microphone.isDenied && (
      <Notice
        hue="orange"
        icon={MicOff}
        message={MICROPHONE_DENIED_MESSAGE}
        action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
      />
    ),
    overlay: <StickerSheet isOpen={mode === 'stickers'} onClose={closeMode} onSelect={sendMedia} />,
  };
}
