import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import type { User } from '../../services/api/generated';

interface ProfileCardProps {
  user: User;
  onPress: () => void;
}

export function ProfileCard({ user, onPress }: ProfileCardProps): ReactElement {
  return (
    <Card padding="none" onPress={onPress}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <Avatar name={user.displayName ?? ''} avatarKey={user.avatarKey} size={48} />
        <View className="flex-1">
          <Typography variant="heading" numberOfLines={2}>
            {user.displayName}
          </Typography>
          <Typography variant="caption" tone="textMuted">
            Edit profile
          </Typography>
        </View>
        <Icon icon={ChevronRight} size={18} tone="textMuted" />
      </View>
    </Card>
  );
}
