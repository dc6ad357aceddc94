import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/useColors';

interface ProgressBarProps {
  /** Fraction from 0 to 1. Values outside the range are clamped. */
  progress: number;
  label: string;
  color?: string;
}

export function ProgressBar({ progress, label, color }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-surface-muted"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: color ?? colors.accent }}
      />
    </View>
  );
}
