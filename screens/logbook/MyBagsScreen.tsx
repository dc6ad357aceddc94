import { FlashList } from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BagCard } from '../../components/bag/BagCard';
import { Button } from '../../components/Button';
import { BagFan } from '../../components/coffee/BagFan';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useListContentStyle } from '../../components/useListContentStyle';
import { isBagOpen } from '../../domain/bag/bag';
import type { BagSummary } from '../../domain/bag/bagInventory';
import { useBagSummaries } from '../../hooks/bag/useBagSummaries';
import { useQuickLog } from '../../hooks/logbook/useQuickLog';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';

/** Keeps a card in place when logging it makes it the most recent. New bags come first. */
function useInitialOrder(summaries: readonly BagSummary[]): BagSummary[] {
  const [indexesByBagId] = useState(
    () => new Map(summaries.map(({ bag }, index) => [bag.id, index])),
  );
  const getIndex = ({ bag }: BagSummary): number => indexesByBagId.get(bag.id) ?? -1;
  return [...summaries].sort((left, right) => getIndex(left) - getIndex(right));
}

export function MyBagsScreen({ navigation }: ScreenProps<'MyBags'>): ReactElement {
  const summaries = useInitialOrder(useBagSummaries());
  const { logBag } = useQuickLog();
  const today = useToday();
  const contentContainerStyle = useListContentStyle();
  const [segment, setSegment] = useState<'open' | 'finished'>('open');
  const scanBag = (): void => navigation.navigate('Scan');

  const summariesBySegment = {
    open: summaries.filter(({ bag }) => isBagOpen(bag)),
    finished: summaries.filter(({ bag }) => !isBagOpen(bag)),
  };

  const emptyViewsBySegment = {
    open: (
      <EmptyView
        illustration={<BagFan hasBackdrop />}
        title="No open bags"
        message="Add a bag to follow its days off roast and the cups you have left."
      >
        <Button label="Scan" icon={ScanLine} onPress={scanBag} />
        <Button
          label="Type it in"
          variant="secondary"
          onPress={() => navigation.navigate('CoffeeReview')}
        />
      </EmptyView>
    ),
    finished: (
      <EmptyView
        icon={Archive}
        title="No finished bags"
        message="Bags you finish are kept here with their brews, ready to buy again."
      />
    ),
  };

  const header = (
    <>
      <NavigationBar
        title="My bags"
        onBack={navigation.goBack}
        actions={<IconButton icon={ScanLine} label="Scan a bag" onPress={scanBag} />}
      />
      <View className="px-gutter pb-3">
        <SegmentedControl
          value={segment}
          onChange={setSegment}
          options={[
            { value: 'open', label: `Open · ${summariesBySegment.open.length}` },
            { value: 'finished', label: `Finished · ${summariesBySegment.finished.length}` },
          ]}
        />
      </View>
    </>
  );

  if (summariesBySegment[segment].length === 0) {
    return <Screen header={header}>{emptyViewsBySegment[segment]}</Screen>;
  }
  return (
    <Screen scrollable={false} header={header}>
      <FlashList
        key={segment}
        data={summariesBySegment[segment]}
        keyExtractor={({ bag }) => bag.id}
        contentContainerStyle={contentContainerStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: summary }) => (
          <BagCard
            summary={summary}
            today={today}
            onPress={() => navigation.navigate('BagDetail', { bagId: summary.bag.id })}
            onQuickLog={() => logBag(summary.bag.id)}
          />
        )}
      />
    </Screen>
  );
}
