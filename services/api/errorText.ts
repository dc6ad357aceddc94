import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { toApiError, type ApiErrorCode } from './apiError';
import type { FieldError, FieldErrorCode } from './generated';

const FALLBACK_TEXT = 'Something went wrong. Try again.';

const ERROR_TEXTS: Record<ApiErrorCode, string> = {
  offline: "You're offline",
  unreachable: "Can't reach Peaberry. Check your connection.",
  timeout: 'Peaberry took too long to answer.',
  cancelled: 'Cancelled.',
  invalid_request: FALLBACK_TEXT,
  validation_failed: 'Check what you entered and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: "That e-mail and password don't match.",
  invalid_code: 'That code is wrong or has expired.',
  forbidden: "You can't do that with this account.",
  handle_required: 'Choose a handle first.',
  not_found: 'This is no longer available.',
  email_taken: 'That e-mail already has an account.',
  handle_taken: 'That handle is taken.',
  conflict: 'This changed in the meantime. Refresh and try again.',
  request_too_large: "That's too large to send.",
  image_invalid: "That photo can't be read. Try another one.",
  image_too_large: 'That photo is too large. Try another one.',
  image_too_many_pixels: 'That photo is too large. Try another one.',
  rate_limited: "You've reached the limit for now.",
  scan_timeout: 'Reading the label took too long.',
  recognizer_busy: 'Scanning is busy right now.',
  service_unavailable: "Peaberry isn't available right now.",
  internal_error: FALLBACK_TEXT,
};

const FIELD_ERROR_TEXTS: Record<FieldErrorCode, string> = {
  required: 'This is required.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  out_of_range: 'This is out of range.',
  invalid: "This isn't valid.",
};

const FIELD_BY_ERROR_CODE: Partial<Record<ApiErrorCode, string>> = {
  email_taken: 'email',
  handle_taken: 'handle',
};

/** A newer server can send a code that this version of the app does not know. */
export function getErrorCodeText(code: ApiErrorCode): string {
  return code in ERROR_TEXTS ? ERROR_TEXTS[code] : FALLBACK_TEXT;
}

/** Returns the text that users see for a caught value or an RTK Query `error`. */
export function getErrorText(error: unknown): string {
  const { code, retryAfterSec } = toApiError(error);
  const text = getErrorCodeText(code);
  if (retryAfterSec === null) {
    return text;
  }
  const retryDelay = formatDistanceStrict(0, retryAfterSec * 1000, { roundingMethod: 'ceil' });
  return `${text} Try again in ${retryDelay}.`;
}

function getFieldErrorText({ field, code }: FieldError): string {
  return field === 'currentPassword' && code === 'invalid'
    ? "That isn't your current password."
    : FIELD_ERROR_TEXTS[code];
}

/** Returns the text to show beside each request field that the server refused. */
export function getFieldErrorTexts(error: unknown): Record<string, string> {
  const { code, fields } = toApiError(error);
  const field = FIELD_BY_ERROR_CODE[code];
  if (field !== undefined) {
    return { [field]: getErrorCodeText(code) };
  }
  return Object.fromEntries(fields.map(item => [item.field, getFieldErrorText(item)]));
}
