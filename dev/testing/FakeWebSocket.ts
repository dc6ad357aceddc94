/** Stands in for the global WebSocket. A test plays the server through the `emit` methods. */
export class FakeWebSocket {
  private static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  static installGlobal(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static countConnections(): number {
    return FakeWebSocket.instances.length;
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (socket === undefined) {
      throw new Error('the app has not opened a WebSocket');
    }
    return socket;
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
  }

  emitReady(): void {
    this.onopen?.();
    this.emitEvent('ready');
  }

  emitEvent(type: string, postId?: string): void {
    this.onmessage?.({ data: JSON.stringify({ type, postId }) });
  }

  /** The default code is that of a dropped connection. */
  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}
