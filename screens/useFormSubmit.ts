import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useToast } from '../components/ToastContext';
import { toApiError, type ApiError, type ApiErrorCode } from '../services/api/apiError';
import { getFieldErrorTexts } from '../services/api/errorText';
import { useErrorToast } from './useErrorToast';

const SERVER_ERROR_CODES: ApiErrorCode[] = ['internal_error', 'service_unavailable', 'timeout'];

interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure of the last submission that neither a field nor a toast shows. */
  submitError: ApiError | null;
}

/**
 * Validates `form` and passes its values to `sendRequest`. A refused field gets its error, and a
 * server error gets a toast with Retry. The form keeps its values in every case.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
): FormSubmit {
  const { hideToast } = useToast();
  const showErrorToast = useErrorToast();
  const [submitError, setSubmitError] = useState<ApiError | null>(null);
  // The keyboard's return key stays active while the submit button is disabled.
  const isRequestInFlightRef = useRef(false);

  function isFieldName(name: string): name is Path<Values> {
    return name in form.getValues();
  }

  function showError(error: ApiError): void {
    const fieldErrorTexts = getFieldErrorTexts(error);
    const fieldNames = Object.keys(fieldErrorTexts).filter(isFieldName);
    for (const name of fieldNames) {
      form.setError(name, { message: fieldErrorTexts[name] });
    }
    if (SERVER_ERROR_CODES.includes(error.code)) {
      showErrorToast(error, submitForm);
    } else if (fieldNames.length === 0) {
      setSubmitError(error);
    }
  }

  function submitForm(): void {
    if (isRequestInFlightRef.current) {
      return;
    }
    isRequestInFlightRef.current = true;
    setSubmitError(null);
    hideToast();
    form
      .handleSubmit(sendRequest)()
      .catch((error: unknown) => showError(toApiError(error)))
      .finally(() => {
        isRequestInFlightRef.current = false;
      });
  }

  return { submitForm, isSubmitting: form.formState.isSubmitting, submitError };
}
