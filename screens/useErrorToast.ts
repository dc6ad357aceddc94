import { useCallback } from 'react';
import { useToast } from '../components/ToastContext';
import { toApiError } from '../services/api/apiError';
import { getErrorText } from '../services/api/errorText';

/** Returns a function that shows a failed request in a toast, with Retry when `onRetry` is given. */
export function useErrorToast(): (error: unknown, onRetry?: () => void) => void {
  const { showToast } = useToast();
  return useCallback(
    (error, onRetry) =>
      showToast({
        message: getErrorText(error),
        variant: toApiError(error).code === 'offline' ? 'offline' : 'error',
        actions: onRetry && [{ label: 'Retry', onPress: onRetry }],
      }),
    [showToast],
  );
}
