import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import type { FlavourCount } from '../../domain/logbook/insights';
import { InsightCard } from './InsightCard';

interface FlavourCardProps {
  flavours: readonly FlavourCount[];
}

export function FlavourCard({ flavours }: FlavourCardProps): ReactElement | null {
  if (flavours.length === 0) {
    return null;
  }
  return (
    <InsightCard title="Flavours you keep finding">
      <ChipGroup>
        {flavours.map(({ name, count }) => (
          <Chip key={name} label={`${name} ${count}`} />
        ))}
      </ChipGroup>
    </InsightCard>
  );
}
