import { useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { BubbleFooter, type FooterContent } from './BubbleFooter';
import { useBubbleColors } from './bubbleTones';
import { FormattedSpan } from './FormattedSpan';
import { collapseSpans } from '../../lib/collapseSpans';
import type { Mention } from '../../lib/mentions';
import { parseRichText } from '../../lib/richText';
import { spacing } from '../../theme/tokens';
import { TextButton } from '../../ui/TextButton';
import { Typography } from '../../ui/Typography';

const NO_BREAK_SPACE = '\u00a0';

type Props = { text: string; mentions?: Mention[]; footer?: FooterContent };

/** Formatted text with the bubble's padding. The footer shares the last line when it fits. */
export function BubbleText({ text, mentions, footer }: Props) {
  const colors = useBubbleColors();
  // A recycled list row keeps its state, so the state names the text that it applies to.
  const [expandedText, setExpandedText] = useState<string>();
  const spans = useMemo(() => parseRichText(text, mentions), [text, mentions]);
  const collapsedSpans = expandedText === text ? undefined : collapseSpans(spans);

  return (
    <View style={styles.container}>
      <Typography variant="message" color={colors.text}>
        <Text>
          {(collapsedSpans ?? spans).map((span, index) => (
            <FormattedSpan key={index} span={span} />
          ))}
        </Text>
        {collapsedSpans && '…'}
        {footer && !collapsedSpans && (
          <Typography aria-hidden variant="micro" color={colors.fill}>
            {buildFooterSpacer(footer, text)}
          </Typography>
        )}
      </Typography>
      {collapsedSpans && (
        <TextButton
          label="Read more"
          variant="label"
          color={colors.accent}
          onPress={() => setExpandedText(text)}
          style={styles.readMore}
        />
      )}
      {footer && <BubbleFooter {...footer} style={styles.footer} />}
    </View>
  );
}

/** Unbreakable text as wide as the footer. A right-to-left line ends on the other side, so it gets its own. */
function buildFooterSpacer({ label, delivery }: FooterContent, text: string): string {
  const separator = /[\u0590-\u08ff]/.test(text) ? '\n' : ' ';
  const iconSpace = ' '.repeat(delivery ? 6 : 0);
  return separator + `  ${iconSpace}${label}`.replaceAll(' ', NO_BREAK_SPACE);
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  readMore: { alignSelf: 'flex-start', marginTop: spacing.xs, marginBottom: spacing.md },
  footer: {
    position: 'absolute',
    right: spacing.cardGap,
    bottom: spacing.inline,
    maxWidth: '100%',
  },
});
