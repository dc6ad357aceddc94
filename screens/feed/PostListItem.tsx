import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PostCard } from '../../components/post/PostCard';
import { usePost } from '../../hooks/feed/usePost';
import { usePostActions } from '../../hooks/feed/usePostActions';
import type { Post } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';
import { PostMenu } from './PostMenu';
import { useMenuTarget } from './useMenuTarget';

interface PostListItemProps {
  postId: string;
  /** False where the screen already shows the post's coffee. */
  hasAttachment?: boolean;
  /** Shows the whole text, which then does not link to Post detail. */
  isExpanded?: boolean;
  /** Replaces the navigation to Post detail. */
  onOpenComments?: () => void;
  /** Called after the viewer deleted the post or blocked its author. */
  onRemoved?: () => void;
}

/** A post card with all its actions. It reads its own post, so a change re-renders only this row. */
export const PostListItem = memo(function PostListItem({
  postId,
  hasAttachment,
  isExpanded = false,
  onOpenComments,
  onRemoved,
}: PostListItemProps): ReactElement | null {
  const navigation = useNavigation();
  const post = usePost(postId);
  const { setPostLiked } = usePostActions();
  const { runAction } = useOnlineAction();
  const menu = useMenuTarget<Post>();
  const openPost = (): void => navigation.navigate('PostDetail', { postId });

  if (post === undefined) {
    return null;
  }
  return (
    <View>
      <PostCard
        post={post}
        hasAttachment={hasAttachment}
        onOpen={isExpanded ? undefined : openPost}
        onOpenComments={onOpenComments ?? openPost}
        onOpenAuthor={userId => navigation.navigate('UserProfile', { userId })}
        onOpenCoffee={coffeeId => navigation.navigate('Coffee', { coffeeId })}
        onToggleLike={() => runAction(() => setPostLiked(postId, !post.liked))}
        onOpenMenu={() => menu.openMenu(post)}
      />
      {menu.target && (
        <PostMenu
          key={menu.target.id}
          post={menu.target}
          visible={menu.visible}
          onClose={menu.closeMenu}
          onRemoved={onRemoved}
        />
      )}
    </View>
  );
});
