import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Image from 'lucide-react-native/icons/image';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useColors } from '../../theme/ThemeProvider';
import { controlSize, iconSize, radius, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';
import { useBubbleColors } from '../bubble/bubbleTones';
import { BubbleTouchable } from '../bubble/BubbleTouchable';
import { openLink } from '../bubble/openLink';

const kinds = {
  ad: { icon: Megaphone, label: 'From your ad' },
  post: { icon: Image, label: 'From a post' },
  story_reply: { icon: CircleDashed, label: 'Replied to your story' },
  story_mention: { icon: CircleDashed, label: 'Mentioned you in a story' },
};

/** The ad, post or story from which the customer wrote. */
export function ReferralCard({ referral }: { referral: Schemas['Referral'] }) {
  const { inset, accent, text, hint } = useBubbleColors();
  const style = [styles.card, { backgroundColor: useColors()[inset] }];
  const { icon, label } = kinds[referral.kind];
  const url = referral.url?.match(/^https?:\/\//i) ? referral.url : undefined;

  const content = (
    <>
      <Icon icon={icon} size={iconSize.lg} color={accent} />
      <View style={styles.text}>
        <Typography variant="footnote" weight="semibold" color={accent}>
          {label}
        </Typography>
        {referral.headline ? (
          <Typography variant="secondary" weight="semibold" color={text} numberOfLines={2}>
            {referral.headline}
          </Typography>
        ) : null}
        {referral.body ? (
          <Typography variant="caption" color={hint} numberOfLines={2}>
            {referral.body}
          </Typography>
        ) : null}
      </View>
    </>
  );

  if (!url) return <View style={style}>{content}</View>;
  return (
    <BubbleTouchable role="link" onPress={() => openLink(url)} style={style}>
      {content}
      <Icon icon={ExternalLink} size={iconSize.md} color={hint} />
    </BubbleTouchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: controlSize.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    margin: spacing.xs,
    marginBottom: -spacing.xxs,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
