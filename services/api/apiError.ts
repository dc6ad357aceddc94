import { isJsonObject } from '../../domain/values/json';
import type { ErrorBody, ErrorCode, FieldError } from './generated';

const CONNECTION_ERROR_CODES = ['offline', 'unreachable', 'timeout'] as const;

export type ApiErrorCode = ErrorCode | (typeof CONNECTION_ERROR_CODES)[number] | 'cancelled';

/** Any failed request. A plain object, because it is kept in the Redux store. */
export interface ApiError {
  code: ApiErrorCode;
  /** Technical text. `getErrorText` returns the text for users. */
  message: string;
  fields: FieldError[];
  retryAfterSec: number | null;
}

export interface ErrorResponse {
  status: number;
  body: unknown;
  retryAfterHeader?: string | null;
}

export function createApiError(code: ApiErrorCode, message: string): ApiError {
  return { code, message, fields: [], retryAfterSec: null };
}

function isErrorBody(value: unknown): value is ErrorBody {
  return isJsonObject(value) && 'code' in value && 'message' in value;
}

export function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && 'retryAfterSec' in value;
}

/** A response without an ErrorBody comes from a proxy in front of the server. */
export function parseErrorResponse({ status, body, retryAfterHeader }: ErrorResponse): ApiError {
  const retryAfterSec = Number(retryAfterHeader) > 0 ? Number(retryAfterHeader) : null;
  if (!isErrorBody(body)) {
    const message = `response with status ${status} has no error body`;
    return { ...createApiError('service_unavailable', message), retryAfterSec };
  }
  return { code: body.code, message: body.message, fields: body.fields ?? [], retryAfterSec };
}

/** Narrows a caught value or an RTK Query `error`. Any other value is an `internal_error`. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error) ? error : createApiError('internal_error', 'unexpected client error');
}

/** Whether the request got no response. */
export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && CONNECTION_ERROR_CODES.some(code => code === error.code);
}
