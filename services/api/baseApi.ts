import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import { createRequestContext } from './apiContext';
import { createApiError, type ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 20_000;

const fetchJson = fetchBaseQuery({ timeout: REQUEST_TIMEOUT_MS });

/**
 * Resolves to null after REQUEST_TIMEOUT_MS. The abort by `fetchJson` is not enough on a phone:
 * Expo's fetch omits the reason, and on iOS never settles a body whose connection dropped early.
 */
function raceWithTimeout<Result>(request: () => Result): Promise<Awaited<Result> | null> {
  let timeoutId: ReturnType<typeof setTimeout>;
  const timeout = new Promise<null>(resolve => {
    timeoutId = setTimeout(() => resolve(null), REQUEST_TIMEOUT_MS);
  });
  return Promise.race([timeout, request()]).finally(() => clearTimeout(timeoutId));
}

const sendRequest: BaseQueryFn<FetchArgs, unknown, ApiError> = async (args, api, options) => {
  const { platform, headers, handleErrorResponse, handleNetworkError } = createRequestContext(api);
  const url = `${platform.config.apiUrl}${args.url}`;
  const result = await raceWithTimeout(() => fetchJson({ ...args, url, headers }, api, options));
  if (result === null) {
    return { error: createApiError('timeout', `${api.endpoint} took ${REQUEST_TIMEOUT_MS} ms`) };
  }
  const { data, error, meta } = result;
  if (error === undefined) {
    return { data };
  }
  const response = meta?.response;
  // An error with a 2xx status means that the body was cut off or came from a captive portal.
  if (response === undefined || response.ok) {
    return handleNetworkError();
  }
  return handleErrorResponse({
    status: response.status,
    body: error.data,
    retryAfterHeader: response.headers.get('retry-after'),
  });
};

/** The generated client and the feature files beside it inject their endpoints into this API. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Blocks',
    'Collections',
    'Comments',
    'Discovery',
    'Post',
    'Profile',
    'ReportQueue',
    'UserPosts',
  ],
  endpoints: () => ({}),
});
