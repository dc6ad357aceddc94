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

const sendRequest: BaseQueryFn<FetchArgs, unknown, ApiError> = async (args, api, options) => {
  const { platform, headers, handleErrorResponse, handleNetworkError } = createRequestContext(api);
  const url = `${platform.config.apiUrl}${args.url}`;
  const { data, error, meta } = await fetchJson({ ...args, url, headers }, api, options);
  if (error === undefined) {
    return { data };
  }
  if (error.status === 'TIMEOUT_ERROR') {
    return { error: createApiError('timeout', `${api.endpoint} took ${REQUEST_TIMEOUT_MS} ms`) };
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
