import { useVideoPlayer, VideoView } from 'expo-video';
import Download from 'lucide-react-native/icons/download';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import type { Media } from '../../api/media';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { useTransferProgress } from '../../hooks/media/useTransferProgress';
import { useRuntime } from '../../hooks/session/useRuntime';
import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';

type Props = { media: Media };

export function ViewerVideo({ media }: Props) {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <VideoLoader
      key={attemptCount}
      media={media}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

function VideoLoader({ media, onRetry }: Props & { onRetry: () => void }) {
  const { uri, hasError } = useMediaFile(media, useRuntime().mediaLibrary.loadUri);
  const progress = useTransferProgress(media) ?? 0;

  if (uri) return <VideoPlayer uri={uri} />;
  if (hasError) {
    return (
      <View style={styles.status}>
        <Icon icon={VideoOff} size={iconSize.xxxl} color="offline" />
        <View accessible role="alert" style={styles.error}>
          <Typography variant="name" color="onPrimary" align="center">
            Couldn’t load the video
          </Typography>
          <Typography color="offline" align="center">
            Check your connection.
          </Typography>
        </View>
        <Button label="Try again" size="medium" onPress={onRetry} />
      </View>
    );
  }
  return (
    <View style={styles.status}>
      <Icon icon={Download} color="onPrimary" />
      <ProgressRing
        progress={progress}
        size={controlSize.row}
        color="onPrimary"
        label="Downloading"
      />
    </View>
  );
}

function VideoPlayer({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  useEffect(() => void player.play(), [player]);
  return <VideoView aria-label="Video" player={player} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxxl,
  },
  error: { gap: spacing.xs },
  video: { width: '100%', height: '100%' },
});
