import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { NewPostsPill } from '../../components/post/NewPostsPill';
import { PostListSkeleton } from '../../components/post/PostListSkeleton';
import { Screen } from '../../components/Screen';
import { useAnnouncedPosts } from '../../hooks/feed/useAnnouncedPosts';
import { useFeed } from '../../hooks/feed/useFeed';
import type { TabScreenProps } from '../../navigation/types';
import { QueryErrorView } from '../QueryErrorView';
import { useOnlineAction } from '../useOnlineAction';
import { FeedList } from './FeedList';
import { FeedNotice } from './FeedNotice';

export function FeedScreen({ navigation }: TabScreenProps<'Feed'>): ReactElement {
  const feed = useFeed();
  const announcedPosts = useAnnouncedPosts();
  const refreshAction = useOnlineAction();
  const revealAction = useOnlineAction();
  const refreshFeed = (): void => refreshAction.runAction(feed.refresh);
  const openCompose = (): void => navigation.navigate('Compose');

  // Pressing the selected tab refreshes too, for users who cannot perform the pull gesture.
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) {
      refreshFeed();
    }
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);

  const header = (
    <LargeTitle
      title="Feed"
      actions={<IconButton icon={SquarePen} label="New post" onPress={openCompose} />}
    />
  );

  if (feed.asOf === null) {
    return (
      <Screen header={header}>
        {feed.error ? (
          <QueryErrorView error={feed.error} onRetry={feed.retry} />
        ) : (
          <PostListSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header} scrollable={false}>
      <FeedNotice asOf={feed.asOf} error={feed.error} onRetry={feed.retry} />
      <View className="flex-1">
        {/* FlashList anchors its visible rows when the order changes. A new key starts at the top. */}
        <FeedList
          key={feed.revision}
          feed={feed}
          isRefreshing={refreshAction.isRunning}
          onRefresh={refreshFeed}
          onCompose={openCompose}
        />
        {announcedPosts.postCount > 0 && (
          <NewPostsPill
            postCount={announcedPosts.postCount}
            isLoading={revealAction.isRunning}
            onPress={() => revealAction.runAction(announcedPosts.revealPosts)}
          />
        )}
      </View>
    </Screen>
  );
}
