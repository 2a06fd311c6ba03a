import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FormLayout } from '../../ui/FormLayout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';

type Props = {
  title: string;
  subtitle?: string;
  submitLabel: string;
  onSubmit: () => Promise<unknown>;
  /** react-hook-form's formState. Its root error is shown above the button. */
  formState: { isDirty: boolean; isSubmitting: boolean; errors: { root?: { message?: string } } };
  isSubmitDisabled?: boolean;
  /** For a write that cannot be queued. */
  needsConnection?: boolean;
  banner?: ReactNode;
  /** Stays in view above the button. */
  warning?: ReactNode;
  children: ReactNode;
};

/** A modal form. Leaving it with unsaved input asks first, unless onSubmit is what leaves. */
export function FormScreen({ formState, onSubmit, children, ...props }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSubmittingRef = useRef(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const isBlockedOffline = props.needsConnection && !isOnline;
  const errorMessage = formState.errors.root?.message;

  usePreventRemove(formState.isDirty, ({ data }) => {
    if (isSubmittingRef.current) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  async function submitOnce(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await onSubmit().finally(() => {
      isSubmittingRef.current = false;
    });
  }

  const footer = (
    <View style={styles.footer}>
      {props.warning}
      {errorMessage ? <Notice hue="red" icon={CircleAlert} message={errorMessage} /> : null}
      <Button
        label={isBlockedOffline ? 'Needs a connection' : props.submitLabel}
        isBusy={formState.isSubmitting}
        isDisabled={props.isSubmitDisabled || isBlockedOffline}
        onPress={() => void submitOnce()}
      />
    </View>
  );

  return (
    <Screen>
      <StackHeader
        variant="close"
        title={props.title}
        subtitle={props.subtitle}
        hasDivider
        onBack={() => navigation.goBack()}
      />
      <FormLayout banner={props.banner} footer={footer}>
        {children}
      </FormLayout>
      <Dialog
        isOpen={leaveAction !== undefined}
        title="Discard changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onClose={() => setLeaveAction(undefined)}
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, flexShrink: 1, gap: spacing.cardGap },
});
