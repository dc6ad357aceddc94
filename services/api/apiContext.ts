import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { PlatformServices } from '../../platform/platformServices';
import { createApiError, parseErrorResponse, type ApiError, type ErrorResponse } from './apiError';

/** What requests need from the store, which passes it as the thunk extra argument. */
export interface ApiContext {
  platform: PlatformServices;
  getToken: () => string | null;
  isOnline: () => boolean;
}

/** The server refused the token in the payload. Ends the session that uses that token. */
export const tokenRejected = createAction<string>('session/tokenRejected');

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** The parts of a request that are the same for fetch, uploads and downloads. */
interface RequestContext {
  platform: PlatformServices;
  headers: Record<string, string>;
  handleErrorResponse: (response: ErrorResponse) => { error: ApiError };
  handleNetworkError: () => { error: ApiError };
}

function isApiContext(value: unknown): value is ApiContext {
  return typeof value === 'object' && value !== null && 'getToken' in value;
}

export function createRequestContext({ extra, dispatch, endpoint }: BaseQueryApi): RequestContext {
  if (!isApiContext(extra)) {
    throw new Error('the thunk extra argument is not an ApiContext');
  }
  // Read once: a late 401 must not end a session that started after this request.
  const token = extra.getToken();
  return {
    platform: extra.platform,
    headers: buildAuthHeaders(token),
    handleErrorResponse: response => {
      if (response.status === 401 && token !== null) {
        dispatch(tokenRejected(token));
      }
      return { error: parseErrorResponse(response) };
    },
    handleNetworkError: () => {
      const code = extra.isOnline() ? 'unreachable' : 'offline';
      return { error: createApiError(code, `${endpoint} got no response`) };
    },
  };
}
