import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BrewFilterBar } from '../../components/brew/BrewFilterBar';
import { QuickLogPager } from '../../components/brew/QuickLogPager';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import { EMPTY_BREW_FILTER, type BrewFilter } from '../../domain/logbook/logbookSearch';
import { useRecentBags } from '../../hooks/bag/useRecentBags';
import { useLogbook } from '../../hooks/logbook/useLogbook';
import { useQuickLog } from '../../hooks/logbook/useQuickLog';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/types';
import { BrewList } from './BrewList';
import { EmptyLogbook } from './EmptyLogbook';
import { SyncNotice } from './SyncNotice';

export function LogbookScreen({ navigation }: TabScreenProps<'Logbook'>): ReactElement {
  const { hasBrews, quickLogPages, usedMethods, openBagCount } = useLogbook();
  const { logTemplate } = useQuickLog();
  const bags = useRecentBags();
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_BREW_FILTER);
  const [isSearching, setIsSearching] = useState(false);

  if (!hasBrews) {
    return <EmptyLogbook />;
  }

  function updateFilter(changes: Partial<BrewFilter>): void {
    setFilter(currentFilter => ({ ...currentFilter, ...changes }));
  }

  function clearFilter(): void {
    setFilter(EMPTY_BREW_FILTER);
  }

  const searchHeader = (
    <View className="min-h-16 flex-row items-center gap-3 px-gutter pb-2.5 pt-1.5">
      <SearchField
        autoFocus
        placeholder="Search your brews"
        value={filter.query}
        onChangeText={query => updateFilter({ query })}
        className="flex-1"
      />
      <TextButton
        label="Cancel"
        onPress={() => {
          updateFilter({ query: '' });
          setIsSearching(false);
        }}
      />
    </View>
  );

  const titleHeader = (
    <LargeTitle
      title="Logbook"
      actions={
        <>
          <IconButton icon={Search} label="Search" onPress={() => setIsSearching(true)} />
          <IconButton
            icon={ChartColumn}
            label="Insights"
            onPress={() => navigation.navigate('Insights')}
          />
          <IconButton
            icon={Plus}
            label="New brew"
            onPress={() => navigation.navigate('BrewForm')}
          />
        </>
      }
    />
  );

  return (
    <Screen header={isSearching ? searchHeader : titleHeader} scrollable={false}>
      <BrewList filter={filter} today={today} onClearFilter={clearFilter}>
        {!isSearching && (
          <QuickLogPager
            // A logged pair moves to the first page. Remounting returns the pager to that page.
            key={quickLogPages[0]?.key}
            pages={quickLogPages}
            today={today}
            onLog={template => {
              clearFilter();
              logTemplate(template);
            }}
            onScan={() => navigation.navigate('Scan')}
            trailing={
              <TextButton
                label={`My bags · ${openBagCount} open`}
                size="small"
                onPress={() => navigation.navigate('MyBags')}
              />
            }
          />
        )}
        <BrewFilterBar filter={filter} bags={bags} methods={usedMethods} onChange={updateFilter} />
        <SyncNotice className="mt-3" />
      </BrewList>
    </Screen>
  );
}
