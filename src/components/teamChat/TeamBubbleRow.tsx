import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayedTeamMessage } from './teamMessageAppearance';
import { spacing } from '../../theme/tokens';
import { bubbleRowStyles } from '../bubble/BubbleFrame';
import { PersonAvatar } from '../common/PersonAvatar';

const AVATAR_SIZE = 28;

type Props = DisplayedTeamMessage & { children: ReactNode };

/** The full-width view around a bubble, with a colleague's avatar beside the last of their run. */
export function TeamBubbleRow({ author, isOwn, isLastInRun, children }: Props) {
  return (
    <View style={isOwn ? bubbleRowStyles.right : [bubbleRowStyles.left, styles.incoming]}>
      {!isOwn && isLastInRun && (
        <View style={styles.avatar}>
          <PersonAvatar person={author} size={AVATAR_SIZE} />
        </View>
      )}
      <View style={styles.bubble}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  incoming: { paddingLeft: spacing.md + AVATAR_SIZE + spacing.sm, paddingRight: spacing.card },
  avatar: { position: 'absolute', bottom: 0, left: spacing.md },
  bubble: { maxWidth: '100%' },
});
