import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

interface Countdown {
  remainingSec: number;
  restartCountdown: () => void;
}

/** Counts down from mount by the clock, so time spent in another app counts too. */
export function useCountdown(durationSec: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [elapsedSec, setElapsedSec] = useState(0);
  const isRunning = elapsedSec < durationSec;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const intervalId = setInterval(
      () => setElapsedSec(Math.round((Date.now() - startedAtMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isRunning, startedAtMs]);

  return {
    remainingSec: Math.max(durationSec - elapsedSec, 0),
    restartCountdown: () => {
      setStartedAtMs(Date.now());
      setElapsedSec(0);
    },
  };
}
