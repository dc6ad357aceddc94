import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import type { Insights } from '../../domain/logbook/insights';
import { formatInteger } from '../../domain/values/numbers';

const GRAMS_PER_KILOGRAM = 1000;

function formatWeight(weightG: number): { value: string; unit: string } {
  if (weightG < GRAMS_PER_KILOGRAM) {
    return { value: weightG.toFixed(0), unit: 'g' };
  }
  return { value: (weightG / GRAMS_PER_KILOGRAM).toFixed(1), unit: 'kg' };
}

interface TotalsCardProps {
  insights: Insights;
}

export function TotalsCard({ insights }: TotalsCardProps): ReactElement {
  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Brews', value: formatInteger(insights.brewCount) },
          { label: 'Coffees', value: formatInteger(insights.coffeeCount) },
          { label: 'Beans', ...formatWeight(insights.totalDoseG) },
        ]}
      />
    </Card>
  );
}
