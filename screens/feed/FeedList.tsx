import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { BagFan } from '../../components/coffee/BagFan';
import { EmptyView } from '../../components/EmptyView';
import { PagedListFooter } from '../../components/PagedListFooter';
import { Typography } from '../../components/Typography';
import { useListContentStyle } from '../../components/useListContentStyle';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { Feed } from '../../hooks/feed/useFeed';
import { useIsShortWindow } from '../../theme/useWindowSize';
import { PostListItem } from './PostListItem';

function renderPost({ item: postId }: ListRenderItemInfo<string>): ReactElement {
  return (
    <View className="pb-3">
      <PostListItem postId={postId} />
    </View>
  );
}

interface FeedListProps {
  feed: Feed;
  isRefreshing: boolean;
  onRefresh: () => void;
  onCompose: () => void;
}

export function FeedList({
  feed,
  isRefreshing,
  onRefresh,
  onCompose,
}: FeedListProps): ReactElement {
  const listRef = useRef<FlashListRef<string>>(null);
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);
  const isShort = useIsShortWindow();
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="feed-list"
      data={feed.postIds}
      keyExtractor={postId => postId}
      renderItem={renderPost}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      onEndReached={feed.loadNextPage}
      onEndReachedThreshold={2}
      ListEmptyComponent={
        <View className={isShort ? 'pt-2' : 'pt-14'}>
          <EmptyView
            illustration={<BagFan hasBackdrop />}
            title="Be the first to post"
            message="Share a cup you loved, a bag that just arrived or a question."
          >
            <Button label="Write a post" icon={SquarePen} onPress={onCompose} />
          </EmptyView>
        </View>
      }
      ListFooterComponent={
        feed.hasReachedEnd && feed.postIds.length > 0 ? (
          <Typography variant="caption" tone="textMuted" className="py-3 text-center">
            {"You're all caught up"}
          </Typography>
        ) : (
          <PagedListFooter {...feed.nextPage} />
        )
      }
    />
  );
}
