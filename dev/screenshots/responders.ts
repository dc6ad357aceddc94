import type { Request, Route } from '@playwright/test';
import type { ErrorBody, ErrorCode } from '../../services/api/generated';
import { STALLED_STATUS } from './browser/sceneHost';

export type Responder = (route: Route) => Promise<void>;

export const SYNC_PATH = '/brews/sync';

export const forwardRequest: Responder = route => route.continue();

export const abortRequest: Responder = route => route.abort();

/** Fulfills the request, because Chromium sends a paused one to the server when interception ends. */
export const stallRequest: Responder = route => route.fulfill({ status: STALLED_STATUS });

export function respondWithJson<Body>(json: Body): Responder {
  return route => route.fulfill({ json });
}

export function respondWithError(status: number, code: ErrorCode): Responder {
  return route => route.fulfill({ status, json: { code, message: code } satisfies ErrorBody });
}

/** Forwards the request and passes every field of the response, at any depth, through `reviver`. */
export function reviveResponse(reviver: (key: string, value: unknown) => unknown): Responder {
  return async route => {
    if (!isReadOnly(route.request())) {
      return stallRequest(route);
    }
    const response = await route.fetch();
    return route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
  };
}

export function replaceFields(fields: Record<string, unknown>): Responder {
  return reviveResponse((key, value) => (key in fields ? fields[key] : value));
}

export function isReadOnly(request: Request): boolean {
  const { pathname } = new URL(request.url());
  if (pathname === SYNC_PATH) {
    return !Object.values(request.postDataJSON()).some(
      value => Array.isArray(value) && value.length > 0,
    );
  }
  return request.method() === 'GET' || pathname === '/feed/changes';
}
