import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { NavigationBar } from '../../components/NavigationBar';
import { PostListSkeleton } from '../../components/post/PostListSkeleton';
import { Screen } from '../../components/Screen';
import { useRemotePost } from '../../hooks/feed/usePost';
import type { ScreenProps } from '../../navigation/types';
import type { Comment } from '../../services/api/generated';
import { QueryErrorView } from '../QueryErrorView';
import { useCloseScreen } from '../useCloseScreen';
import { CommentBar } from './CommentBar';
import { CommentList } from './CommentList';
import { PostListItem } from './PostListItem';
import { SharedRecipe } from './SharedRecipe';

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>): ReactElement {
  const { postId } = route.params;
  const { data: post, error, retry } = useRemotePost(postId);
  const closeScreen = useCloseScreen();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const header = <NavigationBar title="Post" onBack={closeScreen} />;

  function scrollToLastComment(): void {
    // The new row has no layout until the next frame.
    requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  if (post === undefined) {
    return (
      <Screen header={header}>
        {error ? (
          <QueryErrorView error={error} onRetry={retry} />
        ) : (
          <PostListSkeleton postCount={1} />
        )}
      </Screen>
    );
  }

  const postCard = (
    <PostListItem
      postId={postId}
      isExpanded
      onOpenComments={() => inputRef.current?.focus()}
      onRemoved={closeScreen}
    />
  );

  if (post.status !== 'visible') {
    return <Screen header={header}>{postCard}</Screen>;
  }
  return (
    <Screen
      header={header}
      footer={
        <CommentBar key={postId} postId={postId} inputRef={inputRef} onSent={scrollToLastComment} />
      }
      scrollable={false}
    >
      <CommentList
        ref={listRef}
        post={post}
        header={
          <>
            {postCard}
            {post.brew && (
              <SharedRecipe
                brew={post.brew}
                onTry={() => navigation.navigate('BrewForm', { postId })}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
