import { z } from 'zod';
import { parseJson } from '../../domain/values/json';
import type { FeedEvent } from '../api/generated';

export const UNAUTHENTICATED_CLOSE_CODE = 4401;
export const READY_TIMEOUT_MS = 10_000;

const feedEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.enum(['post:new', 'post:hidden', 'post:deleted']), postId: z.string() }),
]) satisfies z.ZodType<FeedEvent>;

export type FeedSocketEvent =
  z.infer<typeof feedEventSchema> | { type: 'closed'; isUnauthenticated: boolean };

/**
 * Opens one connection to the feed socket. `closed` is its last event, whether the connection
 * failed, dropped or was not ready within READY_TIMEOUT_MS. Returns the function that disconnects,
 * after which `listener` is not called again.
 */
export function openFeedSocket(
  apiUrl: string,
  token: string,
  listener: (event: FeedSocketEvent) => void,
): () => void {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/feed/socket`);
  const readyTimer = setTimeout(() => reportClosed(false), READY_TIMEOUT_MS);

  function closeSocket(): void {
    clearTimeout(readyTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reportClosed(isUnauthenticated: boolean): void {
    closeSocket();
    listener({ type: 'closed', isUnauthenticated });
  }

  // The token goes in a message because proxies log URLs.
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onclose = ({ code }) => reportClosed(code === UNAUTHENTICATED_CLOSE_CODE);
  socket.onmessage = ({ data }) => {
    const { data: event } = feedEventSchema.safeParse(parseJson(String(data)));
    // A newer server can send event types that this version of the app does not know.
    if (event === undefined) {
      return;
    }
    if (event.type === 'ready') {
      clearTimeout(readyTimer);
    }
    listener(event);
  };

  return closeSocket;
}
