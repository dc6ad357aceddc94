import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { EmptyView } from '../../components/EmptyView';
import { PostListSkeleton } from '../../components/post/PostListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { TextButton } from '../../components/TextButton';
import type { RemoteData } from '../../hooks/api/remoteData';
import { QueryErrorView } from '../QueryErrorView';

const CONTENT_BY_SEGMENT = {
  brews: {
    icon: Lock,
    title: 'No public brews',
    ownMessage: 'Your brews stay private until you share them.',
    actionLabel: 'Share a brew',
    skeleton: (
      <SkeletonGroup className="flex-row gap-2.5">
        <Skeleton className="aspect-square flex-1 rounded-card" />
        <Skeleton className="aspect-square flex-1 rounded-card" />
        <Skeleton className="aspect-square flex-1 rounded-card" />
      </SkeletonGroup>
    ),
  },
  posts: {
    icon: MessageCircle,
    title: 'No posts yet',
    ownMessage: 'Tell people about a good cup, or ask a question.',
    actionLabel: 'Write a post',
    skeleton: <PostListSkeleton />,
  },
};

export type ProfileSegment = keyof typeof CONTENT_BY_SEGMENT;

interface ProfileListFallbackProps {
  segment: ProfileSegment;
  query: RemoteData<unknown>;
  isOwnProfile: boolean;
}

/** The loading, error or empty state of a profile's list. */
export function ProfileListFallback({
  segment,
  query: { data, error, retry },
  isOwnProfile,
}: ProfileListFallbackProps): ReactElement {
  const navigation = useNavigation();
  const { icon, title, ownMessage, actionLabel, skeleton } = CONTENT_BY_SEGMENT[segment];
  if (data === undefined) {
    return error ? <QueryErrorView compact error={error} onRetry={retry} /> : skeleton;
  }
  if (!isOwnProfile) {
    return <EmptyView compact icon={icon} title={title} message="Check back another day." />;
  }
  return (
    <EmptyView compact icon={icon} title={title} message={ownMessage}>
      <TextButton label={actionLabel} onPress={() => navigation.navigate('Compose')} />
    </EmptyView>
  );
}
