import type { Action } from '@reduxjs/toolkit';
import { buffers, type Channel, type SagaIterator } from 'redux-saga';
import { actionChannel, call, delay, race, take } from 'redux-saga/effects';
import type { ApiError } from '../../services/api/apiError';
import { connectivityChanged, foregroundChanged } from '../device/slice';
import { syncRequested } from './slice';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Exponential backoff, with jitter so that devices do not return together after an outage. */
export function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

function getRetryDelayMs(failureCount: number, { retryAfterSec }: ApiError): number {
  return Math.max(getBackoffMs(failureCount), (retryAfterSec ?? 0) * 1000);
}

function isResumeAction(action: Action): boolean {
  if (connectivityChanged.match(action) || foregroundChanged.match(action)) {
    return action.payload;
  }
  return syncRequested.match(action);
}

/**
 * Runs `attempt` now, and again after each trigger, reconnect, return to the foreground or explicit
 * request. Attempts never overlap. One that returns an error is also repeated after a backoff.
 */
export function* runRetryLoop(
  isTrigger: (action: Action) => boolean,
  attempt: () => SagaIterator<ApiError | null>,
): SagaIterator {
  const triggers: Channel<Action> = yield actionChannel(
    (action: Action) => isTrigger(action) || isResumeAction(action),
    buffers.sliding(1),
  );
  let failureCount = 0;
  try {
    while (true) {
      const error: ApiError | null = yield call(attempt);
      if (error === null || error.code === 'offline') {
        failureCount = 0;
        yield take(triggers);
      } else {
        failureCount += 1;
        yield race([take(triggers), delay(getRetryDelayMs(failureCount, error))]);
      }
    }
  } finally {
    triggers.close();
  }
}
