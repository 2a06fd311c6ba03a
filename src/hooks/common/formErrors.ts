import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '../../api/errorMessages';
import { ApiError } from '../../api/errors';

/** Shows a failed request at the field that the server names, or else as the form's root error. */
export function setServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : null;
  const name = field && field in form.getValues() ? (field as Path<Values>) : 'root';
  form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
}
