import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { controlSize, spacing } from '../theme/tokens';

/** A toast sits below the header bar, so that Back and the header's actions stay reachable. */
export function useToastOffset(): number {
  return useSafeAreaInsets().top + controlSize.header + spacing.xs;
}
