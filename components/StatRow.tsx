import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { Typography } from './Typography';

// A third of a 320-point screen holds this many letters and digits in each text style.
const MAX_FIGURE_LENGTH = 4;
const MAX_HEADING_LENGTH = 8;

function countWideCharacters(value: string): number {
  return value.replace(/[.,: ]/g, '').length;
}

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  tone?: ColorName;
}

interface StatRowProps {
  stats: readonly Stat[];
}

/** A value too long for a column, such as a described grind, takes a line of its own. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-end gap-x-1 gap-y-3">
      {stats.map(({ label, value, unit, tone }) => (
        <View
          key={label}
          accessible
          className={clsx(
            'items-center',
            countWideCharacters(value) > MAX_HEADING_LENGTH ? 'w-full' : 'flex-1',
          )}
        >
          <View className="max-w-full flex-row flex-wrap items-baseline justify-center gap-x-0.5">
            <Typography
              variant={countWideCharacters(value) > MAX_FIGURE_LENGTH ? 'heading' : 'figure'}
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
