import { useNavigation } from '@react-navigation/native';
import { Controller, useWatch } from 'react-hook-form';

import { DeleteDealButton } from './DeleteDealButton';
import { OwnerField } from './OwnerField';
import { StageField } from './StageField';
import type { Stage } from '../../api/stages';
import { type DealFormParams, useDealForm } from '../../hooks/pipeline/useDealForm';
import { useCompany } from '../../hooks/session/useCompany';
import { formatMoney, parseAmount } from '../../lib/money';
import { FormTextField } from '../../ui/FormTextField';
import { Typography } from '../../ui/Typography';
import { FormScreen } from '../common/FormScreen';
import { ContactField } from '../contacts/ContactField';

type Props = { params: DealFormParams; stages: Stage[] };

export function DealForm({ params, stages }: Props) {
  const { deal } = params;
  const navigation = useNavigation();
  const { currency } = useCompany();
  const { form, saveDeal } = useDealForm(params, stages);
  const { control, formState } = form;
  const { amount } = parseAmount(useWatch({ control, name: 'value' }));

  return (
    <FormScreen
      title={deal ? 'Edit deal' : 'New deal'}
      subtitle={deal?.contact.name}
      submitLabel={deal ? 'Save changes' : 'Create deal'}
      formState={formState}
      isSubmitDisabled={deal && !formState.isDirty}
      onSubmit={form.handleSubmit(async (fields) => {
        if (await saveDeal(fields)) navigation.goBack();
      })}
    >
      {!deal && (
        <Controller
          control={control}
          name="contact"
          render={({ field, fieldState }) => (
            <ContactField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What are you selling?"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('value')}
      />
      <FormTextField
        control={control}
        name="value"
        label="Value"
        placeholder="0"
        inputMode="decimal"
        trailing={
          <Typography color="textHint">
            {amount ? formatMoney(amount, currency) : currency}
          </Typography>
        }
      />
      {!deal && (
        <Controller
          control={control}
          name="stage"
          render={({ field, fieldState }) => (
            <StageField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="owner_id"
        render={({ field }) => <OwnerField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Only your team sees these"
        multiline
      />
      {deal && <DeleteDealButton deal={deal} onConfirm={() => form.reset()} />}
    </FormScreen>
  );
}
