import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../domain/values/numbers';
import { formatCount } from '../../domain/values/text';
import type { Post } from '../../services/api/generated';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { LikeButton } from './LikeButton';

export interface PostActionsProps {
  post: Post;
  onToggleLike: () => void;
  onOpenComments: () => void;
  onOpenMenu: () => void;
}

export function PostActions({
  post,
  onToggleLike,
  onOpenComments,
  onOpenMenu,
}: PostActionsProps): ReactElement {
  // The negative margins align the icons, not their touch targets, with the card's content.
  return (
    <View className="-mx-2.5 -mb-2.5 -mt-1.5 flex-row items-center">
      {post.status === 'visible' && (
        <>
          <LikeButton liked={post.liked} likeCount={post.likeCount} onPress={onToggleLike} />
          <Touchable
            aria-label={formatCount(post.commentCount, 'comment')}
            className="flex-row items-center gap-1.5 px-2.5"
            onPress={onOpenComments}
          >
            <Icon icon={MessageCircle} tone="textMuted" />
            <Typography variant="bodyStrong" tone="textMuted">
              {formatInteger(post.commentCount)}
            </Typography>
          </Touchable>
        </>
      )}
      <View className="flex-1" />
      <IconButton icon={Ellipsis} label="Post options" variant="plain" onPress={onOpenMenu} />
    </View>
  );
}
