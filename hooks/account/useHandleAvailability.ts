import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounce } from 'use-debounce';
import { handleSchema } from '../../domain/account/account';
import { generatedApi } from '../../services/api/generated';

const HANDLE_CHECK_DELAY_MS = 300;

export type HandleAvailability = 'unknown' | 'checking' | 'available' | 'taken';

/** `unknown` covers an invalid handle and a failed check; the server checks again on save. */
export function useHandleAvailability(typedHandle: string): HandleAvailability {
  const handle = handleSchema.safeParse(typedHandle).data;
  const [debouncedHandle] = useDebounce(handle, HANDLE_CHECK_DELAY_MS);
  const { currentData, isFetching } = generatedApi.endpoints.getHandleAvailability.useQuery(
    debouncedHandle === undefined ? skipToken : { handle: debouncedHandle },
  );
  if (handle === undefined) {
    return 'unknown';
  }
  if (handle !== debouncedHandle || isFetching) {
    return 'checking';
  }
  if (currentData === undefined) {
    return 'unknown';
  }
  return currentData.available ? 'available' : 'taken';
}
