import type { ReactElement } from 'react';
import { DividedList } from '../../components/DividedList';
import { formatCount } from '../../domain/values/text';
import type { TrendingCoffee } from '../../services/api/generated';
import { CatalogCoffeeRow } from './CatalogCoffeeRow';

interface TrendingListProps {
  coffees: readonly TrendingCoffee[];
}

export function TrendingList({ coffees }: TrendingListProps): ReactElement {
  return (
    <DividedList>
      {coffees.map((coffee, index) => (
        <CatalogCoffeeRow
          key={coffee.id}
          coffee={coffee}
          rank={index + 1}
          popularity={formatCount(coffee.userCount, 'person', 'people')}
        />
      ))}
    </DividedList>
  );
}
