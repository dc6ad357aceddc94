import { useState } from 'react';
import { useToast } from '../components/ToastContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform/PlatformProvider';
import {
  createApiError,
  isApiError,
  toApiError,
  type ApiErrorCode,
} from '../services/api/apiError';
import { useErrorToast } from './useErrorToast';

const RETRYABLE_ERROR_CODES: readonly ApiErrorCode[] = [
  'unreachable',
  'timeout',
  'service_unavailable',
  'internal_error',
];

interface OnlineAction {
  isRunning: boolean;
  /** `action` must be safe to repeat, because the toast's Retry calls it again. */
  runAction: (action: () => Promise<unknown>, successMessage?: string) => void;
}

/** Runs a request that the user started, and reports its outcome in a toast. */
export function useOnlineAction(): OnlineAction {
  const { crashReporter } = usePlatform();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const isOnline = useIsOnline();
  const [isRunning, setIsRunning] = useState(false);

  function runAction(action: () => Promise<unknown>, successMessage?: string): void {
    async function attemptAction(): Promise<void> {
      setIsRunning(true);
      try {
        await action();
        if (successMessage !== undefined) {
          showToast({ message: successMessage });
        }
      } catch (error) {
        if (!isApiError(error)) {
          crashReporter.reportError(error);
        }
        const isRetryable = RETRYABLE_ERROR_CODES.includes(toApiError(error).code);
        showErrorToast(error, isRetryable ? () => void attemptAction() : undefined);
      } finally {
        setIsRunning(false);
      }
    }

    if (isOnline) {
      void attemptAction();
    } else {
      showErrorToast(createApiError('offline', 'the action needs a connection'));
    }
  }

  return { isRunning, runAction };
}
