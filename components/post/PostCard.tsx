import type { ReactElement } from 'react';
import { View } from 'react-native';
import { POST_TYPE_LABELS } from '../../domain/feed/post';
import type { PostType } from '../../services/api/generated';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { AuthorRow } from './AuthorRow';
import { HiddenPostNotice } from './HiddenPostNotice';
import { PostActions, type PostActionsProps } from './PostActions';
import { PostContent, type PostContentProps } from './PostContent';

const BADGE_VARIANTS = {
  experience: 'accent',
  preview: 'warning',
  discussion: 'success',
} as const satisfies Record<PostType, string>;

interface PostCardProps extends PostContentProps, PostActionsProps {
  onOpenAuthor: (userId: string) => void;
}

export function PostCard({
  post,
  hasAttachment,
  onOpen,
  onOpenAuthor,
  onOpenCoffee,
  ...actionProps
}: PostCardProps): ReactElement {
  return (
    <Card>
      <View role="article" className="-mt-0.5 gap-2">
        <AuthorRow
          author={post.author}
          createdAt={post.createdAt}
          badge={<Badge label={POST_TYPE_LABELS[post.type]} variant={BADGE_VARIANTS[post.type]} />}
          onOpenAuthor={onOpenAuthor}
        />
        {post.hiddenReason && <HiddenPostNotice reason={post.hiddenReason} />}
        <PostContent
          post={post}
          hasAttachment={hasAttachment}
          onOpen={onOpen}
          onOpenCoffee={onOpenCoffee}
        />
        <PostActions post={post} {...actionProps} />
      </View>
    </Card>
  );
}
