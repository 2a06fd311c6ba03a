import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssigneeOptions, useQueueOptions } from './handOverOptions';
import type { Conversation } from '../../api/conversations';
import type { HandOverTarget } from '../../hooks/conversation/useHandOver';
import { useUserId } from '../../hooks/session/useRuntime';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { OptionRow } from '../../ui/OptionRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { Segments } from '../../ui/Segments';
import { Typography } from '../../ui/Typography';

const targetTypes = [
  { value: 'colleague', label: 'Colleague' },
  { value: 'queue', label: 'Queue' },
] as const;

type TargetType = (typeof targetTypes)[number]['value'];

type Props = {
  conversation: Conversation;
  value?: HandOverTarget | null;
  error?: string;
  onChange: (target: HandOverTarget | null) => void;
};

export function HandOverTargetField({ conversation, value, error, onChange }: Props) {
  const userId = useUserId();
  const [targetType, setTargetType] = useState<TargetType>('colleague');
  const colleagues = useAssigneeOptions(conversation).filter((option) => option.value !== userId);
  const queues = useQueueOptions();
  const isQueue = targetType === 'queue';
  const options = isQueue ? queues : colleagues;
  const selectTarget = (id: string) => onChange(isQueue ? { queue_id: id } : { assignee_id: id });

  function selectTargetType(type: TargetType): void {
    setTargetType(type);
    if (value && type !== targetType) onChange(null);
  }

  return (
    <View>
      <SectionLabel title="Forward to" />
      <Segments
        label="Forward to"
        options={targetTypes}
        value={targetType}
        onChange={selectTargetType}
      />
      <FieldError message={error} />
      <Card isFlush={options.length > 0} style={styles.card}>
        {options.map((option, index) => (
          <OptionRow
            key={option.value}
            type="radio"
            option={option}
            isChecked={Object.values(value ?? {}).includes(option.value)}
            hasDivider={index > 0}
            gutter={spacing.card}
            onPress={() => selectTarget(option.value)}
          />
        ))}
        {options.length === 0 && (
          <Typography color="textHint" align="center">
            {isQueue ? 'Your company has no queues yet.' : 'You have no colleagues here yet.'}
          </Typography>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.cardGap },
});
