import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { StatusBar } from 'expo-status-bar';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Media } from '../../api/media';
import { OverlayButton } from '../../components/media/OverlayButton';
import { ViewerFooter } from '../../components/media/ViewerFooter';
import { ViewerPhoto } from '../../components/media/ViewerPhoto';
import { ViewerVideo } from '../../components/media/ViewerVideo';
import type { ViewerItem } from '../../hooks/media/useOpenViewer';
import { useShareMedia } from '../../hooks/media/useShareMedia';
import { useTransferProgress } from '../../hooks/media/useTransferProgress';
import { removeFormatting } from '../../lib/richText';
import { spacing } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';
import { Typography } from '../../ui/Typography';

type Props = StaticScreenProps<{ items: ViewerItem[]; initialIndex: number }>;

export function MediaViewerScreen({ route }: Props) {
  const { items, initialIndex } = route.params;
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<FlatList<ViewerItem>>(null);
  const [height, setHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentItem = items[currentIndex];

  function selectPage(index: number): void {
    if (index === currentIndex || !items[index]) return;
    setCurrentIndex(index);
    setIsZoomed(false);
  }

  function scrollToPage(index: number): void {
    selectPage(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  if (!currentItem) return null;

  return (
    <Screen background="mediaViewer" edges={['top', 'bottom']}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <OverlayButton icon={X} label="Close" onPress={() => navigation.goBack()} />
        <View style={styles.title}>
          <Typography role="heading" variant="name" color="onPrimary" numberOfLines={1}>
            {currentItem.title}
          </Typography>
          {currentItem.sentAt ? (
            <Typography variant="footnote" color="offline">
              {format(currentItem.sentAt, 'd MMM yyyy, HH:mm')}
            </Typography>
          ) : null}
        </View>
        {currentItem.media.type === 'image' && (
          <OverlayButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        )}
        <ShareButton media={currentItem.media} />
      </View>
      <FlatList
        ref={pagerRef}
        horizontal
        pagingEnabled
        data={items}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => selectPage(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: { media }, index }) => (
          <View aria-hidden={index !== currentIndex} style={{ width, height }}>
            {media.type === 'video' ? (
              index === currentIndex && <ViewerVideo media={media} />
            ) : (
              <ViewerPhoto
                media={media}
                viewport={{ width, height }}
                isZoomed={isZoomed && index === currentIndex}
                onZoomChange={setIsZoomed}
              />
            )}
          </View>
        )}
        style={styles.pager}
      />
      <ViewerFooter
        caption={removeFormatting(currentItem.caption ?? '')}
        index={currentIndex}
        itemCount={items.length}
        onIndexChange={scrollToPage}
      />
    </Screen>
  );
}

function ShareButton({ media }: { media: Media }) {
  const shareMedia = useShareMedia();
  const isBusy = useTransferProgress(media) !== undefined;
  return (
    <OverlayButton icon={Share} label="Share" isBusy={isBusy} onPress={() => shareMedia(media)} />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  pager: { flex: 1 },
});
