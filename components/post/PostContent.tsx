import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Post } from '../../services/api/generated';
import { PostAttachment } from './PostAttachment';
import { PostPhoto } from './PostPhoto';
import { PostText } from './PostText';

export interface PostContentProps {
  post: Post;
  /** False where the screen already shows the post's coffee. */
  hasAttachment?: boolean;
  onOpen?: () => void;
  onOpenCoffee: (coffeeId: string) => void;
}

export function PostContent({
  post,
  hasAttachment = true,
  onOpen,
  onOpenCoffee,
}: PostContentProps): ReactElement {
  return (
    <View className="gap-2.5">
      <PostText post={post} onOpen={onOpen} />
      {post.photo && (
        <PostPhoto
          mediaKey={post.photo.key}
          size={post.photo}
          label={`Photo by ${post.author.displayName}`}
        />
      )}
      {hasAttachment && post.coffee && (
        <PostAttachment coffee={post.coffee} brew={post.brew} onOpenCoffee={onOpenCoffee} />
      )}
    </View>
  );
}
