import type { FieldValues } from 'react-hook-form';

import { capitalizeText } from '../../lib/capitalizeText';
import { type ServerFormOptions, useServerForm } from '../common/useServerForm';

/** A server form that edits `record`, or creates one if it is undefined. `noun` is in lower case. */
export function useRecordForm<Values extends FieldValues, Result>(
  noun: string,
  record: object | undefined,
  options: Omit<ServerFormOptions<Values, Result>, 'successMessage'>,
) {
  const { form, closeForm, screenProps } = useServerForm({
    ...options,
    successMessage: `${capitalizeText(noun)} ${record ? 'saved' : 'created'}`,
  });
  const labels = record
    ? { title: `Edit ${noun}`, submitLabel: 'Save' }
    : { title: `New ${noun}`, submitLabel: `Create ${noun}` };

  return { form, closeForm, screenProps: { ...screenProps, ...labels } };
}
