import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BrewRowActionName } from '../../components/brew/brewRowActions';
import { InsertionTransition } from '../../components/brew/InsertionTransition';
import { SwipeableBrewRow } from '../../components/brew/SwipeableBrewRow';
import { Divider } from '../../components/Divider';
import { EmptyView } from '../../components/EmptyView';
import { SectionTitle } from '../../components/SectionTitle';
import { TextButton } from '../../components/TextButton';
import { useListContentStyle } from '../../components/useListContentStyle';
import { getDayHeading } from '../../domain/logbook/dayGroups';
import type { BrewFilter } from '../../domain/logbook/logbookSearch';
import type { BrewRecord } from '../../domain/records';
import { useFilteredBrews } from '../../hooks/logbook/useFilteredBrews';
import { BrewRowSheets } from './BrewRowSheets';

// By default FlashList scrolls to keep existing rows still, which would hide a newly logged one.
const NO_POSITION_ANCHORING = { disabled: true };

interface BrewListProps {
  filter: BrewFilter;
  today: Date;
  onClearFilter: () => void;
  /** Scrolls with the list, above its first row. */
  children: ReactNode;
}

export function BrewList({ filter, today, onClearFilter, children }: BrewListProps): ReactElement {
  const navigation = useNavigation();
  const { brews, bagsById } = useFilteredBrews(filter);
  const contentContainerStyle = useListContentStyle();
  const [sheetBrewId, setSheetBrewId] = useState<string | null>(null);
  const [sheetAction, setSheetAction] = useState<BrewRowActionName | null>(null);

  const listRef = useRef<FlashListRef<BrewRecord>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter.query]);

  const runRowAction = useCallback(
    (name: BrewRowActionName, { id }: BrewRecord) => {
      switch (name) {
        case 'open':
          return navigation.navigate('BrewDetail', { brewId: id });
        case 'repeat':
          return navigation.navigate('BrewForm', { sourceBrewId: id });
        case 'edit':
          return navigation.navigate('BrewForm', { brewId: id });
        default:
          setSheetBrewId(id);
          setSheetAction(name);
      }
    },
    [navigation],
  );

  function renderBrew({ item: brew, index }: ListRenderItemInfo<BrewRecord>): ReactElement {
    const bag = bagsById[brew.bagId];
    const dayHeading = getDayHeading(brew, brews[index - 1], today);
    return (
      <>
        {dayHeading === null ? <Divider /> : <SectionTitle title={dayHeading} className="pt-2" />}
        <InsertionTransition brewedAt={brew.brewedAt}>
          {bag && <SwipeableBrewRow brew={brew} bag={bag} onAction={runRowAction} />}
        </InsertionTransition>
      </>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={brews}
        keyExtractor={brew => brew.id}
        renderItem={renderBrew}
        contentContainerStyle={contentContainerStyle}
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View className="pb-2">{children}</View>}
        ListEmptyComponent={
          <EmptyView
            icon={SearchX}
            title="No brews match"
            message="Search looks through coffee names, origins, flavours and notes."
          >
            <TextButton label="Show all brews" onPress={onClearFilter} />
          </EmptyView>
        }
      />
      {sheetBrewId !== null && (
        <BrewRowSheets
          brewId={sheetBrewId}
          action={sheetAction}
          onAction={runRowAction}
          onClose={() => setSheetAction(null)}
        />
      )}
    </>
  );
}
