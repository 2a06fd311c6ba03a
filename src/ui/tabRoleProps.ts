import { Platform, type ViewProps } from 'react-native';

/** iOS has no trait for this role, so VoiceOver reads it as the value, as it does for a checkbox. */
export const tabRoleProps: Pick<ViewProps, 'role' | 'aria-valuetext'> = {
  role: 'tab',
  'aria-valuetext': Platform.OS === 'ios' ? 'tab' : undefined,
};
