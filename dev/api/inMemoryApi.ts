import type { ErrorCode, FieldError } from '../../services/api/generated';

/** A method and a path pattern, such as `GET /posts/:id`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface ApiRequest<Body = unknown> {
  method: string;
  path: string;
  query: Record<string, string>;
  token: string | null;
  /** The JSON body. For an upload, `imageUri` and the text fields. */
  body: Body;
}

export interface RouteRequest<Body = unknown> extends ApiRequest<Body> {
  params: Record<string, string>;
}

export interface ApiResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface ErrorReply {
  status: number;
  code: ErrorCode;
  fields?: FieldError[];
  retryAfterSec?: number;
}

/** With `lostResponse` the handler runs, but the client gets a network error. */
export type Failure = ErrorReply | 'network' | 'timeout' | 'lostResponse';

const SERVER_ERROR: ErrorReply = { status: 500, code: 'internal_error' };
export const NOT_FOUND: ErrorReply = { status: 404, code: 'not_found' };
export const UNAUTHENTICATED: ErrorReply = { status: 401, code: 'unauthenticated' };

/** A route handler throws this to respond with an error. */
export class RouteError extends Error {
  readonly reply: ErrorReply;

  constructor(reply: ErrorReply) {
    super(`route responded with ${reply.code}`);
    this.reply = reply;
  }
}

interface RouteEntry {
  /** Returns the JSON body, or undefined for a 204. */
  handle(request: RouteRequest): unknown;
}

function matchRoute(route: Route, request: ApiRequest): RouteRequest | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match === null ? null : { ...request, params: { ...match.groups } };
}

function buildErrorResponse({ status, code, fields, retryAfterSec }: ErrorReply): ApiResponse {
  return {
    status,
    headers: retryAfterSec === undefined ? {} : { 'retry-after': String(retryAfterSec) },
    body: JSON.stringify({ code, message: code, fields }),
  };
}

/** Routes requests to handlers, records them, and injects failures and delays. */
export class InMemoryApi {
  private readonly routes = new Map<Route, RouteEntry>();
  private readonly failures = new Map<Route, { failure: Failure; isPersistent: boolean }>();
  private readonly responseGates = new Map<Route, Promise<void>>();
  private readonly requests: ApiRequest[] = [];

  /** Adds or replaces the handler of `route`. */
  setHandler<Body>(route: Route, handle: (request: RouteRequest<Body>) => unknown): void {
    this.routes.set(route, { handle });
  }

  setResponse(route: Route, body?: unknown): void {
    this.setHandler(route, () => body);
  }

  /** Fails every request to `route` until the returned function is called. */
  failRequests(route: Route, failure: Failure = SERVER_ERROR): () => void {
    this.failures.set(route, { failure, isPersistent: true });
    return () => void this.failures.delete(route);
  }

  failNextRequest(route: Route, failure: Failure = SERVER_ERROR): void {
    this.failures.set(route, { failure, isPersistent: false });
  }

  /** Handles requests to `route` at once, but responds when the returned function is called. */
  holdResponses(route: Route): () => void {
    let openGate = (): void => {};
    this.responseGates.set(route, new Promise(resolve => (openGate = resolve)));
    return openGate;
  }

  listRequests(route: Route): RouteRequest[] {
    return this.requests.flatMap(request => matchRoute(route, request) ?? []);
  }

  async sendRequest(request: ApiRequest): Promise<ApiResponse | 'network' | 'timeout'> {
    this.requests.push(request);
    const failure = this.takeFailure(request);
    if (failure === 'network' || failure === 'timeout') {
      return failure;
    }
    const gates = [...this.responseGates].filter(([route]) => matchRoute(route, request) !== null);
    const response =
      typeof failure === 'object' ? buildErrorResponse(failure) : await this.runHandler(request);
    await Promise.all(gates.map(([, gate]) => gate));
    return failure === 'lostResponse' ? 'network' : response;
  }

  private takeFailure(request: ApiRequest): Failure | undefined {
    for (const [route, { failure, isPersistent }] of this.failures) {
      if (matchRoute(route, request) !== null) {
        if (!isPersistent) {
          this.failures.delete(route);
        }
        return failure;
      }
    }
    return undefined;
  }

  private async runHandler(request: ApiRequest): Promise<ApiResponse> {
    try {
      for (const [route, entry] of this.routes) {
        const routeRequest = matchRoute(route, request);
        if (routeRequest !== null) {
          const body = await entry.handle(routeRequest);
          return body === undefined
            ? { status: 204, headers: {}, body: '' }
            : { status: 200, headers: {}, body: JSON.stringify(body) };
        }
      }
      return buildErrorResponse(NOT_FOUND);
    } catch (error) {
      if (error instanceof RouteError) {
        return buildErrorResponse(error.reply);
      }
      throw error;
    }
  }
}
