import { millisecondsInSecond } from 'date-fns/constants';
import { clampToRange, TIME_RANGE_SEC } from '../limits';

/** Subtracts timestamps instead of counting ticks, because timers pause in the background. */
export function getElapsedSec(startedAtMs: number, nowMs: number): number {
  return clampToRange(Math.floor((nowMs - startedAtMs) / millisecondsInSecond), TIME_RANGE_SEC);
}
