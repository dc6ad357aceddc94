import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { UserSummary } from '../../services/api/generated';
import { useIsNarrowWindow } from '../../theme/useWindowSize';
import { Avatar } from '../Avatar';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { useRelativeTime } from './useRelativeTime';

interface AuthorRowProps {
  author: UserSummary;
  createdAt: string;
  badge: ReactNode;
  onOpenAuthor: (userId: string) => void;
}

export function AuthorRow({
  author,
  createdAt,
  badge,
  onOpenAuthor,
}: AuthorRowProps): ReactElement {
  const relativeTime = useRelativeTime(createdAt);
  const hasHandle = !useIsNarrowWindow();

  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        role="link"
        aria-label={`${author.displayName}, ${relativeTime}`}
        className="flex-1 flex-row items-center gap-3"
        onPress={() => onOpenAuthor(author.id)}
      >
        <Avatar name={author.displayName} avatarKey={author.avatarKey} />
        <View className="flex-1">
          <Typography variant="bodyStrong" numberOfLines={1}>
            {author.displayName}
          </Typography>
          <View className="flex-row">
            {hasHandle && (
              <Typography variant="caption" tone="textMuted" numberOfLines={1} className="shrink">
                @{author.handle}
              </Typography>
            )}
            <Typography variant="caption" tone="textMuted" className="shrink-0">
              {hasHandle ? ` · ${relativeTime}` : relativeTime}
            </Typography>
          </View>
        </View>
      </Touchable>
      <View className="max-w-[40%]">{badge}</View>
    </View>
  );
}
