import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Typography } from '../../components/Typography';
import type { User } from '../../services/api/generated';

interface ProfileIdentityProps {
  user: Pick<User, 'avatarKey' | 'displayName' | 'handle'>;
}

export function ProfileIdentity({ user }: ProfileIdentityProps): ReactElement {
  return (
    <View className="mb-1 flex-row items-center gap-4">
      <Avatar name={user.displayName ?? ''} avatarKey={user.avatarKey} size={76} />
      <View className="flex-1">
        <Typography role="heading" variant="title">
          {user.displayName}
        </Typography>
        <Typography tone="textMuted">@{user.handle}</Typography>
      </View>
    </View>
  );
}
