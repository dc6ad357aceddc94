import type { ReactElement } from 'react';
import { ErrorView, type ErrorKind } from '../components/ErrorView';
import { toApiError, type ApiErrorCode } from '../services/api/apiError';

const ERROR_KINDS_BY_CODE: Partial<Record<ApiErrorCode, ErrorKind>> = {
  offline: 'offline',
  not_found: 'unavailable',
};

interface QueryErrorViewProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

/** The error, offline or "no longer available" state of a failed request. */
export function QueryErrorView({ error, onRetry, compact }: QueryErrorViewProps): ReactElement {
  const kind = ERROR_KINDS_BY_CODE[toApiError(error).code];
  return <ErrorView kind={kind} onRetry={onRetry} compact={compact} />;
}
