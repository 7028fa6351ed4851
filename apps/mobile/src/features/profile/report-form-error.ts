import { hasErrorCode } from '@short-video/contract/errors';
import { getErrorMessage } from '../../errors/error-messages';
import { showErrorToast } from '../../ui/Toast';

function getFieldName(error: Error): unknown {
  if (hasErrorCode(error, 'handle_taken')) return 'handle';
  return hasErrorCode(error, 'blocked_term') ? error.data?.field : undefined;
}

/** Shows a server error beside the field that caused it, or else in a toast. */
export function reportFormError<FieldName extends string>(
  error: Error,
  fieldNames: FieldName[],
  setError: (name: NoInfer<FieldName>, error: { message: string }) => void,
): void {
  const fieldName = fieldNames.find((name) => name === getFieldName(error));
  if (fieldName) setError(fieldName, { message: getErrorMessage(error) });
  else showErrorToast(error);
}
