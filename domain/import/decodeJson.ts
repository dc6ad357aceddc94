import { strFromU8 } from 'fflate';
import { parseJson } from '../values/json';
import { ImportError } from './importError';

const PREFIX_LENGTH_BYTES = 64;
/** Allows a byte order mark and the zero bytes of UTF-16 before the opening bracket. */
const JSON_PREFIX_PATTERN = /^[\s\0\u00bb-\u00ff]*[[{]/;

/** Looks only at the first bytes, so that a large file of another kind is refused at once. */
export function startsLikeJson(bytes: Uint8Array): boolean {
  return JSON_PREFIX_PATTERN.test(strFromU8(bytes.subarray(0, PREFIX_LENGTH_BYTES), true));
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('notUtf8', { cause });
  }
}

export function decodeJson(bytes: Uint8Array): unknown {
  const value = parseJson(decodeUtf8(bytes));
  if (value === undefined) {
    throw new ImportError('damaged');
  }
  return value;
}
