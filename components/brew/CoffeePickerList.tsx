import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isBagOpen } from '../../domain/bag/bag';
import { searchBags } from '../../domain/logbook/logbookSearch';
import type { BagRecord } from '../../domain/records';
import { formatDate } from '../../domain/values/dates';
import { formatCount } from '../../domain/values/text';
import { BagFan } from '../coffee/BagFan';
import { CoffeeRow } from '../coffee/CoffeeRow';
import { EmptyView } from '../EmptyView';
import { Icon } from '../Icon';
import { SearchField } from '../SearchField';
import { SectionTitle } from '../SectionTitle';
import { Typography } from '../Typography';

// A sheet is not virtualized. Search reaches the remaining bags.
const MAX_SECTION_ROW_COUNT = 15;

interface CoffeePickerListProps {
  bags: readonly BagRecord[];
  selectedBagId?: string | null;
  onSelect: (bag: BagRecord) => void;
  /** Buttons that add a bag. */
  children: ReactNode;
}

export function CoffeePickerList({
  bags,
  selectedBagId,
  onSelect,
  children,
}: CoffeePickerListProps): ReactElement {
  const [query, setQuery] = useState('');

  if (bags.length === 0) {
    return (
      <>
        <EmptyView
          compact
          illustration={<BagFan height={96} />}
          title="No bags yet"
          message="Add the coffee you're drinking and it will be waiting here."
        />
        {children}
      </>
    );
  }

  const matchingBags = searchBags(bags, query);
  const sections = [
    { title: 'Open', sectionBags: matchingBags.filter(isBagOpen) },
    { title: 'Finished', sectionBags: matchingBags.filter(bag => !isBagOpen(bag)) },
  ].filter(({ sectionBags }) => sectionBags.length > 0);

  return (
    <View testID="coffee-picker" className="gap-3">
      <SearchField value={query} onChangeText={setQuery} placeholder="Search your bags" />
      {children}
      {sections.length === 0 && (
        <EmptyView
          compact
          icon={SearchX}
          title="No bags match"
          message="Try a roaster, a bean or an origin."
        />
      )}
      {sections.map(({ title, sectionBags }) => (
        <Fragment key={title}>
          <SectionTitle title={title} className="mt-1" />
          {sectionBags.slice(0, MAX_SECTION_ROW_COUNT).map(bag => (
            <CoffeeRow
              key={bag.id}
              coffee={bag}
              detail={bag.roastDate === null ? undefined : `Roasted ${formatDate(bag.roastDate)}`}
              trailing={
                bag.id === selectedBagId && <Icon icon={Check} tone="accent" label="Selected" />
              }
              onPress={() => onSelect(bag)}
            />
          ))}
          {sectionBags.length > MAX_SECTION_ROW_COUNT && (
            <Typography variant="caption" tone="textMuted" className="text-center">
              Search to find {formatCount(sectionBags.length - MAX_SECTION_ROW_COUNT, 'more bag')}.
            </Typography>
          )}
        </Fragment>
      ))}
    </View>
  );
}
