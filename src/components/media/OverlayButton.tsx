import type { ComponentProps } from 'react';

import { useColors } from '../../theme/ThemeProvider';
import { controlSize } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';

/** A button that stays legible on any photo. */
export function OverlayButton({ style, ...buttonProps }: ComponentProps<typeof IconButton>) {
  const backgroundColor = useColors().mediaOverlay;
  return (
    <IconButton
      size={controlSize.touchTarget}
      iconColor="onPrimary"
      {...buttonProps}
      style={[{ backgroundColor }, style]}
    />
  );
}
