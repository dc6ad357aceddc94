import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Typography } from './Typography';

// A third of a 320-point screen holds this many characters in the figure style.
const MAX_FIGURE_LENGTH = 7;

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  tone?: ColorName;
}

interface StatRowProps {
  stats: readonly Stat[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View className="flex-row items-end gap-1">
      {stats.map(({ label, value, unit, tone }) => (
        <View key={label} accessible className="flex-1 items-center">
          <View className="max-w-full flex-row flex-wrap items-baseline justify-center gap-x-0.5">
            <Typography
              variant={value.length > MAX_FIGURE_LENGTH ? 'heading' : 'figure'}
              tone={tone}
              className="max-w-full text-center"
            >
              {value}
            </Typography>
            {unit !== undefined && (
              <Typography variant="caption" tone="textMuted" className="max-w-full text-center">
                {unit}
              </Typography>
            )}
          </View>
          <Typography
            variant="caption"
            tone="textMuted"
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
