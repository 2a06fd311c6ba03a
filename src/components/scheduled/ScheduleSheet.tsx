import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomTimeFields } from './CustomTimeFields';
import { SchedulePreview } from './SchedulePreview';
import { SendTimeOptions } from './SendTimeOptions';
import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { useClosingTime } from '../../hooks/scheduled/useClosingTime';
import { useSendTime } from '../../hooks/scheduled/useSendTime';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { formatSendTime } from '../../lib/scheduling';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { StatusLabel } from '../../ui/StatusLabel';

type Props = {
  isOpen: boolean;
  title?: string;
  subtitle?: string;
  conversation: Conversation;
  messageType: Message['type'];
  previewText?: string;
  value?: string | null;
  isBusy?: boolean;
  needsConnection?: boolean;
  /** Below the main button. */
  secondaryAction?: ReactNode;
  onSubmit: (scheduledFor: string) => void;
  onClose: () => void;
};

export function ScheduleSheet({ title = 'Send later', previewText, ...props }: Props) {
  const sendTime = useSendTime(props.value);
  const closingTimeMs = useClosingTime(props.conversation, props.messageType);
  const isBlockedOffline = !useIsOnline() && props.needsConnection;
  const timeLabel = formatSendTime(sendTime.instant, sendTime.timeZone);

  function submitTime(): void {
    if (sendTime.validateSelection(Date.now())) props.onSubmit(sendTime.instant.toISOString());
  }

  const footer = (
    <View style={styles.footer}>
      {sendTime.instant.getTime() > closingTimeMs && (
        <StatusLabel
          hue="orange"
          icon={TriangleAlert}
          label="The window closes first. This sends only if the customer writes again before then."
          style={styles.warning}
        />
      )}
      <Button
        label={isBlockedOffline ? 'Needs a connection' : `Schedule for ${timeLabel}`}
        isBusy={props.isBusy}
        isDisabled={isBlockedOffline || sendTime.error !== undefined}
        onPress={submitTime}
      />
      {props.secondaryAction}
    </View>
  );

  return (
    <Sheet
      isFlush
      isOpen={props.isOpen}
      title={title}
      subtitle={props.subtitle}
      footer={footer}
      onClose={props.onClose}
      onClosed={() => sendTime.setSelection(undefined)}
    >
      {previewText ? <SchedulePreview text={previewText} timeLabel={timeLabel} /> : null}
      {sendTime.customTime ? (
        <CustomTimeFields sendTime={sendTime} value={sendTime.customTime} />
      ) : (
        <SendTimeOptions sendTime={sendTime} closingTimeMs={closingTimeMs} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  warning: { gap: spacing.sm, paddingBottom: spacing.inline },
});
