import { useState } from 'react';
import { View } from 'react-native';

import { StageSheet } from './StageSheet';
import type { Stage } from '../../api/stages';
import { Dot } from '../../ui/Dot';
import { SelectField } from '../../ui/SelectField';

type Props = { value: Stage | undefined; error?: string; onChange: (stage: Stage) => void };

export function StageField({ value, error, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <SelectField
        label="Stage"
        value={value?.name}
        leading={value && <Dot color={value.color} size={10} />}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <StageSheet
        isOpen={isOpen}
        title="Stage"
        stageId={value?.id}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
