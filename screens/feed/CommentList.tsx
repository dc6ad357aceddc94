import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { PagedListFooter } from '../../components/PagedListFooter';
import { CommentListSkeleton } from '../../components/post/CommentListSkeleton';
import { CommentRow } from '../../components/post/CommentRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useListContentStyle } from '../../components/useListContentStyle';
import { formatCount } from '../../domain/values/text';
import { useComments } from '../../hooks/feed/useComments';
import type { Comment, Post } from '../../services/api/generated';
import { QueryErrorView } from '../QueryErrorView';
import { usePullToRefresh } from '../usePullToRefresh';
import { CommentMenu } from './CommentMenu';
import { useMenuTarget } from './useMenuTarget';

interface CommentListProps {
  post: Post;
  /** Scrolls with the comments, above them. */
  header: ReactNode;
  ref: Ref<FlashListRef<Comment>>;
}

export function CommentList({ post, header, ref }: CommentListProps): ReactElement {
  const navigation = useNavigation();
  const comments = useComments(post.id);
  const menu = useMenuTarget<Comment>();
  const refreshControl = usePullToRefresh(comments.refresh);
  const contentStyle = useListContentStyle();

  function renderPlaceholder(): ReactElement {
    if (comments.error) {
      return <QueryErrorView compact error={comments.error} onRetry={comments.retry} />;
    }
    if (comments.data === undefined) {
      return <CommentListSkeleton />;
    }
    return (
      <EmptyView
        compact
        icon={MessageCircle}
        title="No comments yet"
        message="Start the conversation."
      />
    );
  }

  return (
    <>
      <FlashList
        ref={ref}
        testID="comment-list"
        data={comments.data ?? []}
        keyExtractor={comment => comment.id}
        renderItem={({ item: comment }) => (
          <CommentRow
            comment={comment}
            isPostAuthor={comment.author?.id === post.author.id}
            onOpenAuthor={userId => navigation.navigate('UserProfile', { userId })}
            onOpenMenu={() => menu.openMenu(comment)}
          />
        )}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={comments.loadNextPage}
        ListHeaderComponent={
          <View className="gap-3 pb-1">
            {header}
            {post.commentCount > 0 && (
              <SectionTitle title={formatCount(post.commentCount, 'comment')} className="mt-2" />
            )}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<PagedListFooter {...comments.nextPage} />}
      />
      {menu.target && (
        <CommentMenu
          comment={menu.target}
          postAuthorId={post.author.id}
          visible={menu.visible}
          onClose={menu.closeMenu}
        />
      )}
    </>
  );
}
