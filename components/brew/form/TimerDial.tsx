import { secondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { getElapsedSec } from '../../../domain/brew/timer';
import { formatClock, formatDuration } from '../../../domain/values/duration';
import { useColors } from '../../../theme/useColors';
import { Typography } from '../../Typography';

const TICK_INTERVAL_MS = 200;
const DIAL_SIZE = 240;
const STROKE_WIDTH = 12;
const CENTER = DIAL_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

interface TimerDialProps {
  startedAtMs: number | null;
  /** The ring is complete at this time. Without it, the ring fills once a minute. */
  bestTimeSec: number | null;
}

export function TimerDial({ startedAtMs, bestTimeSec }: TimerDialProps): ReactElement {
  const colors = useColors();
  const elapsedSec = useSyncExternalStore(subscribeToTicks, () =>
    startedAtMs === null ? 0 : getElapsedSec(startedAtMs, Date.now()),
  );
  const progress = bestTimeSec
    ? Math.min(1, elapsedSec / bestTimeSec)
    : (elapsedSec % secondsInMinute) / secondsInMinute;

  return (
    <View className="my-2 self-center">
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} aria-hidden>
        <Circle {...RING_PROPS} stroke={colors.surfaceMuted} />
        <Circle
          {...RING_PROPS}
          stroke={colors.accent}
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - progress)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <View className="absolute inset-6 items-center justify-center">
        <Typography role="timer" variant="timer" numberOfLines={1} adjustsFontSizeToFit>
          {formatClock(elapsedSec)}
        </Typography>
        {bestTimeSec !== null && (
          <Typography variant="caption" tone="textMuted" className="text-center">
            Your best was {formatDuration(bestTimeSec)}
          </Typography>
        )}
      </View>
    </View>
  );
}
