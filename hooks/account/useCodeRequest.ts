import { toApiError, type ApiError } from '../../services/api/apiError';
import { generatedApi } from '../../services/api/generated';

interface CodeRequest {
  /** Resolves to whether the server accepted the request. Otherwise `error` holds the reason. */
  requestCode: (email: string) => Promise<boolean>;
  isRequesting: boolean;
  error: ApiError | null;
  clearError: () => void;
}

export function useCodeRequest(): CodeRequest {
  const [sendRequest, { isLoading, error, reset }] =
    generatedApi.endpoints.requestCode.useMutation();
  return {
    requestCode: async email => {
      const result = await sendRequest({ codeRequest: { email } });
      return result.error === undefined;
    },
    isRequesting: isLoading,
    error: error ? toApiError(error) : null,
    clearError: reset,
  };
}
