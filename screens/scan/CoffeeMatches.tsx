import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { CoffeeRow } from '../../components/coffee/CoffeeRow';
import { SectionTitle } from '../../components/SectionTitle';
import { buildCoffeeKey } from '../../domain/bag/bag';
import type { CoffeeMatch } from '../../domain/bag/coffeeReview';
import { formatCount, joinDetails } from '../../domain/values/text';
import type { BagFormControl } from '../../hooks/bag/useBagForm';
import { useCoffeeMatches } from '../../hooks/scan/useCoffeeMatches';
import { useIsNarrowWindow } from '../../theme/useWindowSize';

function formatMatchSource({ publicBrewCount }: CoffeeMatch): string | null {
  if (publicBrewCount === null) {
    return 'In your bags';
  }
  return publicBrewCount > 0 ? formatCount(publicBrewCount, 'brew') : null;
}

interface CoffeeMatchesProps {
  control: BagFormControl;
  barcode: string | null;
  onSelect: (match: CoffeeMatch) => void;
}

export function CoffeeMatches({
  control,
  barcode,
  onSelect,
}: CoffeeMatchesProps): ReactElement | null {
  const [roasterName, beanName] = useWatch({ control, name: ['roasterName', 'beanName'] });
  const matches = useCoffeeMatches({ roasterName, beanName, barcode });
  const isNarrow = useIsNarrowWindow();
  if (matches.length === 0) {
    return null;
  }
  return (
    <Card variant="muted" padding="small" className="gap-2">
      <SectionTitle title="Is it one of these?" />
      {matches.map(match => (
        <CoffeeRow
          key={buildCoffeeKey(match)}
          coffee={match}
          subtitle={joinDetails([match.roasterName, formatMatchSource(match)])}
          tileSize={44}
          trailing={
            <Chip
              label={isNarrow ? 'Use' : 'Use this'}
              aria-label={`Use this: ${match.beanName} by ${match.roasterName}`}
              onPress={() => onSelect(match)}
            />
          }
        />
      ))}
    </Card>
  );
}
