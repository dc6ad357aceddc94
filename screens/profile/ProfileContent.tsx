import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { PagedListFooter } from '../../components/PagedListFooter';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useListContentStyle } from '../../components/useListContentStyle';
import { useSession } from '../../hooks/account/useSession';
import { useUserPosts } from '../../hooks/profile/useUserPosts';
import { useUserBrews, useUserProfile } from '../../hooks/profile/useUserProfile';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import type { PublicBrew } from '../../services/api/generated';
import { PostListItem } from '../feed/PostListItem';
import { QueryErrorView } from '../QueryErrorView';
import { StaleDataNotice } from '../StaleDataNotice';
import { usePullToRefresh } from '../usePullToRefresh';
import { ProfileHeader } from './ProfileHeader';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileListFallback, type ProfileSegment } from './ProfileListFallback';
import { ProfileSkeleton } from './ProfileSkeleton';
import { PublicBrewSheet } from './PublicBrewSheet';
import { PublicBrewTile } from './PublicBrewTile';

const COLUMN_COUNT = 3;
const SEGMENT_OPTIONS: { value: ProfileSegment; label: string }[] = [
  { value: 'brews', label: 'Brews' },
  { value: 'posts', label: 'Posts' },
];

/** A post id, or one row of the brew grid. */
type ProfileRow = string | PublicBrew[];

function splitIntoRows(brews: readonly PublicBrew[]): PublicBrew[][] {
  return Array.from({ length: Math.ceil(brews.length / COLUMN_COUNT) }, (_, rowIndex) =>
    brews.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

interface ProfileContentProps {
  userId: string;
  isOwnProfile: boolean;
}

export function ProfileContent({ userId, isOwnProfile }: ProfileContentProps): ReactElement {
  const { user } = useSession();
  const profile = useUserProfile(userId);
  const brews = useUserBrews(userId);
  const posts = useUserPosts(userId);
  const queries = [profile, brews, posts];
  const refreshControl = usePullToRefresh(() => Promise.all(queries.map(query => query.refresh())));
  const contentStyle = useListContentStyle();
  const [segment, setSegment] = useState<ProfileSegment>('brews');
  const [sheet, setSheet] = useState<{ brew: PublicBrew; visible: boolean } | null>(null);

  function refetchProfile(): void {
    queries.forEach(query => query.retry());
  }
  useRefocusEffect(refetchProfile);

  function renderRow(row: ProfileRow): ReactElement {
    if (typeof row === 'string') {
      return <PostListItem postId={row} />;
    }
    return (
      <View className="-mx-[5px] flex-row">
        {row.map(brew => (
          <PublicBrewTile
            key={brew.id}
            brew={brew}
            onPress={() => setSheet({ brew, visible: true })}
          />
        ))}
      </View>
    );
  }

  if (profile.data === undefined && profile.error) {
    return (
      <ScrollView contentContainerStyle={{ ...contentStyle, flexGrow: 1 }}>
        {isOwnProfile && user && <ProfileIdentity user={user} />}
        <QueryErrorView error={profile.error} onRetry={refetchProfile} />
      </ScrollView>
    );
  }
  if (profile.data === undefined) {
    return <ProfileSkeleton />;
  }
  const list = segment === 'brews' ? brews : posts;
  return (
    <>
      <FlashList<ProfileRow>
        testID="profile-list"
        data={segment === 'brews' ? splitIntoRows(brews.data ?? []) : (posts.data ?? [])}
        getItemType={row => typeof row}
        renderItem={({ item }) => <View className="pb-3">{renderRow(item)}</View>}
        ListHeaderComponent={
          <View className="gap-3 pb-3.5">
            <ProfileHeader profile={profile.data} isOwnProfile={isOwnProfile} />
            <StaleDataNotice />
            <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
          </View>
        }
        ListEmptyComponent={
          <ProfileListFallback segment={segment} query={list} isOwnProfile={isOwnProfile} />
        }
        ListFooterComponent={<PagedListFooter {...list.nextPage} />}
        refreshControl={refreshControl}
        onEndReached={list.loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
      />
      {sheet && (
        <PublicBrewSheet {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />
      )}
    </>
  );
}
