import { toApiError, type ApiError } from '../../services/api/apiError';

/** While both `data` and `error` are undefined, the request is loading. */
export interface RemoteData<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  retry: () => void;
}

export interface RefreshableData<Data> extends RemoteData<Data> {
  /** Like `retry`, but resolves with the response or rejects with an ApiError. */
  refresh: () => Promise<unknown>;
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => { unwrap: () => Promise<unknown> };
}

/** Keeps cached data through a failed refresh, unless the server says that it is gone. */
export function toRemoteData<Data>(query: QueryResult<Data>): RefreshableData<Data> {
  const error = query.error === undefined ? undefined : toApiError(query.error);
  return {
    data: error?.code === 'not_found' ? undefined : query.currentData,
    error: query.isFetching ? undefined : error,
    retry: () => void query.refetch(),
    refresh: () => query.refetch().unwrap(),
  };
}
