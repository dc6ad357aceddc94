import { useMemo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { StatRow, type Stat } from '../../components/StatRow';
import { countBrewYears, type ImportPlan } from '../../domain/import/importPlan';
import { formatInteger } from '../../domain/values/numbers';

function buildStat(count: number, noun: string): Stat {
  return { value: formatInteger(count), label: count === 1 ? noun : `${noun}s` };
}

interface ImportTotalsProps {
  plan: ImportPlan;
}

export function ImportTotals({ plan: { bags, brews } }: ImportTotalsProps): ReactElement {
  const yearCount = useMemo(() => countBrewYears(brews), [brews]);
  return (
    <Card>
      <StatRow
        stats={[
          buildStat(brews.length, 'Brew'),
          buildStat(bags.length, 'Bag'),
          buildStat(yearCount, 'Year'),
        ]}
      />
    </Card>
  );
}
