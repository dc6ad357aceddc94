import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CoffeeListSkeleton } from '../../components/coffee/CoffeeListSkeleton';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PostListSkeleton } from '../../components/post/PostListSkeleton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { countOpenItems } from '../../domain/feed/post';
import { useCuratedCollections } from '../../hooks/curation/useCuratedCollections';
import { useReportQueue } from '../../hooks/curation/useReportQueue';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { QueryErrorView } from '../QueryErrorView';
import { CollectionList } from './CollectionList';
import { ReportList } from './ReportList';

type Segment = 'reports' | 'collections';

export function CurationScreen({ navigation }: ScreenProps<'Curation'>): ReactElement {
  const [segment, setSegment] = useState<Segment>('reports');
  const isOnline = useIsOnline();
  const queue = useReportQueue();
  const collectionList = useCuratedCollections();
  const isShowingReports = segment === 'reports';
  const { data, error, retry } = isShowingReports ? queue : collectionList;
  const openItemCount = queue.data ? countOpenItems(queue.data) : 0;
  const createCollection = (): void => navigation.navigate('CollectionEditor');

  function renderContent(): ReactElement {
    if (data && 'collections' in data) {
      return (
        <CollectionList
          collections={data.collections}
          onCreate={createCollection}
          onEdit={collectionId => navigation.navigate('CollectionEditor', { collectionId })}
        />
      );
    }
    if (data) {
      return <ReportList queue={data} onRefresh={queue.refresh} />;
    }
    if (error) {
      return <QueryErrorView error={error} onRetry={retry} />;
    }
    return isShowingReports ? <PostListSkeleton /> : <CoffeeListSkeleton />;
  }

  return (
    <Screen
      scrollable={!isShowingReports || data === undefined}
      header={
        <>
          <NavigationBar
            title="Curation"
            onBack={navigation.goBack}
            actions={
              !isShowingReports && (
                <IconButton icon={Plus} label="New collection" onPress={createCollection} />
              )
            }
          />
          <View className="gap-3 px-gutter pb-3">
            <SegmentedControl<Segment>
              options={[
                {
                  value: 'reports',
                  label: openItemCount > 0 ? `Reports · ${openItemCount}` : 'Reports',
                },
                { value: 'collections', label: 'Collections' },
              ]}
              value={segment}
              onChange={setSegment}
            />
            {!isOnline && data && <OfflineNotice message="Changes need a connection" />}
          </View>
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
