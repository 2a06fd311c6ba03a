import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { type z } from 'zod';

import { setServerError } from './formErrors';
import type { ApiClient } from '../../api/client';
import { showToast } from '../../ui/toast';
import { useServerMutation } from '../sync/useServerMutation';

export type ServerFormOptions<Values extends FieldValues, Result> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (client: ApiClient, values: Values) => Promise<Result>;
  successMessage: string;
  /** The navigation that closes the form after a save. The default is to go back. */
  getCloseAction?: (result: Result) => NavigationAction | undefined;
};

/** A form whose save needs the server. Spread `screenProps` on its FormScreen. */
export function useServerForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  sendRequest,
  successMessage,
  getCloseAction,
}: ServerFormOptions<Values, Result>) {
  const navigation = useNavigation();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const mutation = useServerMutation(sendRequest);
  const [closeAction, setCloseAction] = useState<NavigationAction>();
  const { isDirty, isSubmitting, errors } = form.formState;

  // FormScreen must render as unchanged first, or it would ask whether to discard the input.
  useEffect(() => {
    if (closeAction) navigation.dispatch(closeAction);
  }, [closeAction, navigation]);

  function closeForm(message: string, action: NavigationAction = CommonActions.goBack()): void {
    showToast({ tone: 'success', title: message });
    setCloseAction(action);
  }

  const onSubmit = form.handleSubmit(async (values) => {
    try {
      const result = await mutation.mutateAsync(values);
      closeForm(successMessage, getCloseAction?.(result));
    } catch (error) {
      setServerError(form, error);
    }
  });

  const isClosing = closeAction !== undefined;
  const formState = {
    isDirty: isDirty && !isClosing,
    isSubmitting: isSubmitting || isClosing,
    errors,
  };
  return { form, closeForm, screenProps: { formState, onSubmit, needsConnection: true } };
}
