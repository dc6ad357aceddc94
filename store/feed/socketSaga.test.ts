import { createTestStore } from '../../dev/testing/createTestStore';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { READY_TIMEOUT_MS, UNAUTHENTICATED_CLOSE_CODE } from '../../services/realtime/feedSocket';
import { selectSessionStatus, selectToken } from '../session/selectors';
import { selectAnnouncedPostIds } from './selectors';

const TIMER_STEP_MS = 100;

/** Drops the connection and returns how long the app waits before it opens the next one. */
async function measureReconnectDelayMs() {
  const socket = FakeWebSocket.getLatest();
  socket.emitClose();
  let delayMs = 0;
  while (FakeWebSocket.getLatest() === socket && delayMs < 600_000) {
    await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
    delayMs += TIMER_STEP_MS;
  }
  return delayMs;
}

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(0.999999);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('sends the token in the first message, not in the URL', async () => {
  const { store } = await createTestStore();
  const socket = FakeWebSocket.getLatest();

  socket.emitReady();

  expect(socket.url).toMatch(/^wss?:\/\/[^?]+\/feed\/socket$/);
  expect(socket.sentMessages).toEqual([JSON.stringify({ token: selectToken(store.getState()) })]);
});

test('doubles the reconnect delay up to a limit', async () => {
  await createTestStore();

  const delaysMs = [];
  for (let attempt = 0; attempt < 6; attempt += 1) {
    delaysMs.push(await measureReconnectDelayMs());
  }

  expect(delaysMs).toEqual([2_000, 4_000, 8_000, 16_000, 32_000, 32_000]);
});

test('shortens the reconnect delay by a random amount', async () => {
  await createTestStore();
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(await measureReconnectDelayMs()).toBe(1_000);
});

test('resets the reconnect delay once a connection is ready', async () => {
  await createTestStore();
  await measureReconnectDelayMs();
  await measureReconnectDelayMs();

  FakeWebSocket.getLatest().emitReady();

  expect(await measureReconnectDelayMs()).toBe(2_000);
});

test.each([
  { isReady: false, expectedCount: 2 },
  { isReady: true, expectedCount: 1 },
])(
  'has opened $expectedCount connections after the ready timeout when isReady is $isReady',
  async ({ isReady, expectedCount }) => {
    await createTestStore();
    if (isReady) {
      FakeWebSocket.getLatest().emitReady();
    }

    await jest.advanceTimersByTimeAsync(READY_TIMEOUT_MS + 2_000);

    expect(FakeWebSocket.countConnections()).toBe(expectedCount);
  },
);

test('disconnects in the background and reconnects at once in the foreground', async () => {
  const { platform } = await createTestStore();
  const firstSocket = FakeWebSocket.getLatest();

  platform.appLifecycle.setForeground(false);
  expect(firstSocket.isClosed).toBe(true);
  platform.appLifecycle.setForeground(true);

  expect(FakeWebSocket.countConnections()).toBe(2);
});

test('does not reconnect while offline', async () => {
  const { platform } = await createTestStore();

  platform.networkStatus.setOnline(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(FakeWebSocket.countConnections()).toBe(1);
});

test('ends the session when the server refuses the token', async () => {
  const { store } = await createTestStore();

  FakeWebSocket.getLatest().emitClose(UNAUTHENTICATED_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
  expect(FakeWebSocket.countConnections()).toBe(1);
});

test('ignores an unknown event type', async () => {
  const { store } = await createTestStore();
  const socket = FakeWebSocket.getLatest();

  socket.emitEvent('post:pinned', 'post-1');
  socket.emitEvent('post:new', 'post-2');

  expect(selectAnnouncedPostIds(store.getState())).toEqual(['post-2']);
});

test('ignores a message that is not JSON', async () => {
  const { store } = await createTestStore();
  const socket = FakeWebSocket.getLatest();

  socket.onmessage?.({ data: '<html>' });
  socket.emitEvent('post:new', 'post-2');

  expect(selectAnnouncedPostIds(store.getState())).toEqual(['post-2']);
});
