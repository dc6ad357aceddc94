import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { BrewRow } from '../../components/brew/BrewRow';
import { Button } from '../../components/Button';
import { BagFan } from '../../components/coffee/BagFan';
import { EmptyView } from '../../components/EmptyView';
import { SearchField } from '../../components/SearchField';
import { Typography } from '../../components/Typography';
import { useDeferredAction } from '../../components/useDeferredAction';
import { EMPTY_BREW_FILTER } from '../../domain/logbook/logbookSearch';
import { formatDayAndTime } from '../../domain/values/dates';
import { formatCount } from '../../domain/values/text';
import { useFilteredBrews } from '../../hooks/logbook/useFilteredBrews';
import { useToday } from '../../hooks/useToday';

// A sheet is not virtualized. Search reaches the remaining brews.
const MAX_ROW_COUNT = 20;

interface BrewPickerSheetProps {
  visible: boolean;
  onSelect: (brewId: string) => void;
  onLogBrew: () => void;
  onClose: () => void;
}

export function BrewPickerSheet({
  visible,
  onSelect,
  onLogBrew,
  onClose,
}: BrewPickerSheetProps): ReactElement {
  const today = useToday();
  const [query, setQuery] = useState('');
  const { brews, bagsById } = useFilteredBrews({ ...EMPTY_BREW_FILTER, query });
  const { closeWithAction, runDeferredAction } = useDeferredAction(onClose);
  const sheetProps = { visible, title: 'Choose a brew', onClose, onHidden: runDeferredAction };

  if (brews.length === 0 && query === '') {
    return (
      <BottomSheet {...sheetProps}>
        <EmptyView
          compact
          illustration={<BagFan height={96} />}
          title="Nothing to share yet"
          message="Log a brew first, or start a discussion instead."
        />
        <Button label="Log a brew" onPress={() => closeWithAction(onLogBrew)} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheetProps}>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search your brews" />
      {brews.length === 0 && (
        <EmptyView
          compact
          icon={SearchX}
          title="No brews match"
          message="Try a roaster, a bean or a flavour."
        />
      )}
      <View>
        {brews.slice(0, MAX_ROW_COUNT).map(brew => {
          const bag = bagsById[brew.bagId];
          return (
            bag && (
              <BrewRow
                key={brew.id}
                brew={brew}
                coffee={bag}
                subtitle={formatDayAndTime(brew.brewedAt, today)}
                onPress={() => closeWithAction(() => onSelect(brew.id))}
              />
            )
          );
        })}
      </View>
      {brews.length > MAX_ROW_COUNT && (
        <Typography variant="caption" tone="textMuted" className="text-center">
          Search to find {formatCount(brews.length - MAX_ROW_COUNT, 'more brew')}.
        </Typography>
      )}
    </BottomSheet>
  );
}
