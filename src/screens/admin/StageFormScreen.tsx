import type { StaticScreenProps } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { deleteStage, saveStage } from '../../api/admin';
import type { Stage } from '../../api/stages';
import { ChoiceField } from '../../components/admin/ChoiceField';
import { ColorField, DEFAULT_COLOR } from '../../components/admin/ColorField';
import { DeleteWithDestination } from '../../components/admin/DeleteWithDestination';
import { FormScreen } from '../../components/common/FormScreen';
import {
  getStageOutcome,
  outcomeDetails,
  STAGE_OUTCOMES,
} from '../../components/pipeline/stageOutcomes';
import { useRecordForm } from '../../hooks/admin/useRecordForm';
import { useStages } from '../../hooks/pipeline/useStages';
import { nameSchema } from '../../lib/fieldSchemas';
import { FormTextField } from '../../ui/FormTextField';

const schema = z.object({ name: nameSchema, color: z.string(), outcome: z.enum(STAGE_OUTCOMES) });

const outcomeOptions = STAGE_OUTCOMES.map((value) => ({ value, ...outcomeDetails[value] }));

type Props = StaticScreenProps<{ stage: Stage } | undefined>;

export function StageFormScreen({ route }: Props) {
  const stage = route.params?.stage;
  const stages = useStages();
  const { form, closeForm, screenProps } = useRecordForm('stage', stage, {
    schema,
    defaultValues: {
      name: stage?.name ?? '',
      color: stage?.color ?? DEFAULT_COLOR,
      outcome: stage ? getStageOutcome(stage) : 'open',
    },
    sendRequest: (client, { outcome, ...fields }) =>
      saveStage(client, stage?.id, {
        ...fields,
        is_won: outcome === 'won',
        is_lost: outcome === 'lost',
      }),
  });

  return (
    <FormScreen {...screenProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Qualified, Quote sent…"
        autoFocus={!stage}
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="outcome"
        render={({ field }) => (
          <ChoiceField
            label="Type"
            options={outcomeOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {stage && (
        <DeleteWithDestination
          noun="stage"
          contents="deals"
          record={stage}
          records={stages}
          deleteRecord={deleteStage}
          onRemoved={closeForm}
        />
      )}
    </FormScreen>
  );
}
