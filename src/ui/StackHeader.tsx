import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderFrame, type HeaderFrameProps } from './HeaderFrame';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { controlSize, iconSize, spacing } from '../theme/tokens';

const backButtons = {
  back: { icon: ChevronLeft, label: 'Back', iconSize: iconSize.xxxl },
  close: { icon: X, label: 'Close', iconSize: iconSize.xxl },
};

type StackHeaderProps = HeaderFrameProps & {
  title?: string;
  subtitle?: string;
  variant?: keyof typeof backButtons;
  leading?: ReactNode;
  actions?: ReactNode;
  onBack: () => void;
  onTitlePress?: () => void;
};

export function StackHeader({
  title,
  subtitle,
  variant = 'back',
  leading,
  actions,
  onBack,
  onTitlePress,
  children,
  ...frameProps
}: StackHeaderProps) {
  const heading = (
    <>
      {leading}
      <View style={styles.text}>
        {title ? (
          <Typography role="heading" variant="header" numberOfLines={1}>
            {title}
          </Typography>
        ) : null}
        {subtitle ? (
          <Typography variant="footnote" color="textHint" numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
    </>
  );

  return (
    <HeaderFrame {...frameProps}>
      <View style={styles.bar}>
        <IconButton
          {...backButtons[variant]}
          variant="plain"
          size={controlSize.touchTarget}
          onPress={() => onBack()}
          style={styles.backButton}
        />
        {onTitlePress ? (
          <Touchable onPress={onTitlePress} style={styles.heading}>
            {heading}
          </Touchable>
        ) : (
          <View style={styles.heading}>{heading}</View>
        )}
        {actions}
      </View>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: controlSize.header,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.lg,
  },
  backButton: { marginRight: -spacing.sm },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlSize.touchTarget,
  },
  text: { flex: 1 },
});
