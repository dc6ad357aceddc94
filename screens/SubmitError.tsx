import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { FieldError } from '../components/FieldError';
import { Notice } from '../components/Notice';
import { isConnectionError, type ApiError } from '../services/api/apiError';
import { getErrorText } from '../services/api/errorText';

interface SubmitErrorProps {
  error: ApiError | null;
  onRetry: () => void;
}

/** Shows why a form was not accepted, with Retry when the request got no response. */
export function SubmitError({ error, onRetry }: SubmitErrorProps): ReactElement | null {
  if (error === null) {
    return null;
  }
  if (isConnectionError(error)) {
    return (
      <Notice
        icon={CloudOff}
        message={getErrorText(error)}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return <FieldError message={getErrorText(error)} />;
}
