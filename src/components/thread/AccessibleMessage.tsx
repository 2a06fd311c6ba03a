import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { parseRichText } from '../../lib/richText';
import { openLink } from '../bubble/openLink';

type Action = { label: string; onPress: () => void };

type Props = {
  label: string;
  /** Each link in it becomes an action. */
  text: string | null;
  actions: Action[];
  /** Keeps controls such as a play button reachable, which an accessible parent would hide. */
  hasControls: boolean;
  onActivate: () => void;
  children: ReactNode;
};

/** Presents a bubble to screen readers as one element, with its gestures as actions. */
export function AccessibleMessage({
  label,
  text,
  actions,
  hasControls,
  onActivate,
  children,
}: Props) {
  const allActions = [...actions, ...getLinkActions(text ?? '')];
  const accessibilityProps: ViewProps = {
    role: 'article',
    'aria-label': label,
    accessibilityActions: [
      { name: 'activate' },
      ...allActions.map((action) => ({ name: action.label, label: action.label })),
    ],
    onAccessibilityTap: onActivate,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'activate') onActivate();
      else allActions.find((action) => action.label === actionName)?.onPress();
    },
  };

  return hasControls ? (
    <View style={styles.container}>
      <View accessible {...accessibilityProps} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  ) : (
    <View accessible {...accessibilityProps} style={styles.container}>
      {children}
    </View>
  );
}

function getLinkActions(text: string): Action[] {
  return parseRichText(text).flatMap((span) => {
    const { url } = span;
    return url ? { label: `Open ${span.text}`, onPress: () => openLink(url) } : [];
  });
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
});
