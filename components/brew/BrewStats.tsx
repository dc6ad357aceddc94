import type { ReactElement } from 'react';
import { getWaterLabel, type BrewParameters } from '../../domain/brew/brew';
import { formatRatio } from '../../domain/brew/ratio';
import {
  formatBrewTime,
  formatGrams,
  formatTemperature,
  splitQuantity,
} from '../../domain/brew/recipeFormat';
import type { ColorName } from '../../theme/colors';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { StatRow, type Stat } from '../StatRow';

function buildStat(label: string, text: string | null, tone?: ColorName): Stat {
  return text === null
    ? { label, value: '–', tone: 'textMuted' }
    : { label, tone, ...splitQuantity(text) };
}

interface BrewStatsProps {
  brew: BrewParameters;
}

export function BrewStats({ brew }: BrewStatsProps): ReactElement {
  return (
    <Card className="gap-3">
      <StatRow
        stats={[
          buildStat('Dose', formatGrams(brew.doseG)),
          buildStat(getWaterLabel(brew.method), formatGrams(brew.waterG)),
          buildStat('Ratio', formatRatio(brew), 'accent'),
        ]}
      />
      <Divider />
      <StatRow
        stats={[
          buildStat('Grind', brew.grind),
          buildStat('Temp', formatTemperature(brew.tempC)),
          buildStat('Time', formatBrewTime(brew.timeSec)),
        ]}
      />
    </Card>
  );
}
