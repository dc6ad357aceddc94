import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { UnknownAction } from '@reduxjs/toolkit';
import {
  createHeadlessPlatform,
  InertWebSocket,
  type HeadlessPlatform,
} from '../../dev/headless/createHeadlessPlatform';
import type { Session } from '../../services/api/generated';
import { createStore, type DisposableStore } from '../../store/createStore';
import { waitForState } from '../../dev/testing/waitForState';
import { startSession } from '../../store/session/thunks';
import { syncRequested } from '../../store/sync/slice';
import type { RootState } from '../../store/types';
import { API_URL } from '../support/targetStack';

const realGlobals = { fetch: globalThis.fetch, WebSocket: globalThis.WebSocket };

/** Each device's API address ends with its index in this list. */
const devices: SimulatedDevice[] = [];

/**
 * A real store that syncs with the real server. A sync request reaches the server at once, but its
 * response waits until the test delivers or drops it, so the test decides every interleaving.
 */
export class SimulatedDevice {
  readonly platform: HeadlessPlatform = createHeadlessPlatform(`${API_URL}/${devices.length}`);
  private store: DisposableStore = createStore(this.platform);
  private settleResponse: ((isDelivered: boolean) => void) | null = null;
  private clockSkewMs = 0;

  /** The device starts signed in and offline. */
  static async start(session: Session, clockSkewMs = 0): Promise<SimulatedDevice> {
    Object.assign(globalThis, { fetch: SimulatedDevice.routeRequest, WebSocket: InertWebSocket });
    const device = new SimulatedDevice();
    devices.push(device);
    device.clockSkewMs = clockSkewMs;
    await waitForState(device.store, state => !state.session.isRestoring);
    await device.store.dispatch(startSession(session));
    return device;
  }

  static stopAll(): void {
    devices.splice(0).forEach(device => device.store.dispose());
    Object.assign(globalThis, realGlobals);
  }

  private static async routeRequest(this: void, request: Request): Promise<Response> {
    const [, index, ...segments] = new URL(request.url).pathname.split('/');
    const device = devices[Number(index)];
    const path = `/${segments.join('/')}`;
    if (device === undefined || path !== '/brews/sync') {
      throw new TypeError(`a simulated device has no route to ${path}`);
    }
    const { method, headers } = request;
    const response = await realGlobals.fetch(API_URL + path, {
      method,
      headers,
      body: await request.text(),
    });
    const body = await response.text();
    const isDelivered = await new Promise(resolve => (device.settleResponse = resolve));
    if (!isDelivered) {
      throw new TypeError('the test dropped the response');
    }
    return new Response(body, { status: response.status });
  }

  getState(): RootState {
    return this.store.getState();
  }

  /** Creates the action under this device's clock, and dispatches it. */
  async dispatchAction(createAction: () => UnknownAction): Promise<void> {
    const getRealTimeMs = Date.now;
    Date.now = () => getRealTimeMs() + this.clockSkewMs;
    const action = createAction();
    Date.now = getRealTimeMs;
    this.store.dispatch(action);
    await this.waitUntilBlocked();
  }

  async goOnline(): Promise<void> {
    this.platform.networkStatus.setOnline(true);
    await this.waitUntilBlocked();
  }

  /** Loses the response of a request that the server has already applied, if there is one. */
  async goOffline(): Promise<void> {
    this.platform.networkStatus.setOnline(false);
    await this.releaseResponse(false);
  }

  deliverResponse(): Promise<void> {
    return this.releaseResponse(true);
  }

  /** Kills the app, also in the middle of a request, and starts it from its storage. */
  async restart(): Promise<void> {
    this.store.dispose();
    this.settleResponse?.(false);
    this.settleResponse = null;
    this.store = createStore(this.platform);
    await waitForState(this.store, state => !state.session.isRestoring);
    await this.waitUntilBlocked();
  }

  async syncFully(): Promise<void> {
    await this.goOnline();
    await this.dispatchAction(syncRequested);
    while (this.settleResponse !== null) {
      await this.deliverResponse();
    }
  }

  private async releaseResponse(isDelivered: boolean): Promise<void> {
    this.settleResponse?.(isDelivered);
    this.settleResponse = null;
    await this.waitUntilBlocked();
  }

  /** Resolves when the store is idle or waits for a response that the test holds. */
  private async waitUntilBlocked(): Promise<void> {
    do {
      await yieldToEventLoop();
    } while (this.getState().sync.isSyncing && this.settleResponse === null);
  }
}
