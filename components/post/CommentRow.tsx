import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../domain/values/text';
import type { Comment } from '../../services/api/generated';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { useRelativeTime } from './useRelativeTime';

interface CommentRowProps {
  comment: Comment;
  isPostAuthor: boolean;
  onOpenAuthor: (userId: string) => void;
  onOpenMenu: () => void;
}

export function CommentRow({
  comment: { author, text, createdAt },
  isPostAuthor,
  onOpenAuthor,
  onOpenMenu,
}: CommentRowProps): ReactElement {
  const relativeTime = useRelativeTime(createdAt);

  if (author === null) {
    return (
      <View className="flex-row items-center gap-3 py-2">
        <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-muted">
          <Icon icon={UserX} size={16} tone="textMuted" />
        </View>
        <Typography variant="caption" tone="textMuted">
          {joinDetails(['deleted user', relativeTime])}
        </Typography>
      </View>
    );
  }

  return (
    <View className="flex-row items-start gap-1 py-2">
      <Touchable
        role="link"
        aria-label={author.displayName}
        onPress={() => onOpenAuthor(author.id)}
      >
        <Avatar name={author.displayName} avatarKey={author.avatarKey} size={36} />
      </Touchable>
      <View className="flex-1">
        <View className="flex-row">
          <Typography variant="captionStrong" numberOfLines={1} className="shrink">
            {author.displayName}
          </Typography>
          <Typography variant="caption" tone="textMuted" className="shrink-0">
            {` · ${joinDetails([isPostAuthor ? 'Author' : null, relativeTime])}`}
          </Typography>
        </View>
        <Typography selectable>{text}</Typography>
      </View>
      <View className="-mr-2 -mt-3">
        <IconButton
          icon={Ellipsis}
          label={`Options for the comment by ${author.displayName}`}
          variant="plain"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}
