import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderFrame, type HeaderFrameProps } from './HeaderFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { controlSize, spacing } from '../theme/tokens';

type TabHeaderProps = HeaderFrameProps & {
  title: string;
  onTitlePress?: () => void;
  actions?: ReactNode;
};

export function TabHeader({
  title,
  onTitlePress,
  actions,
  children,
  ...frameProps
}: TabHeaderProps) {
  const heading = (
    <Typography
      role="heading"
      variant="title"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.title}
    >
      {title}
    </Typography>
  );

  return (
    <HeaderFrame {...frameProps}>
      <View style={styles.bar}>
        <View style={styles.titleArea}>
          {onTitlePress ? (
            <Touchable onPress={onTitlePress} style={styles.titleButton}>
              {heading}
              <Icon icon={ChevronDown} />
            </Touchable>
          ) : (
            heading
          )}
        </View>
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
    paddingHorizontal: spacing.lg,
  },
  titleArea: { flex: 1, flexDirection: 'row' },
  titleButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: controlSize.touchTarget,
  },
  title: { flexShrink: 1 },
});
