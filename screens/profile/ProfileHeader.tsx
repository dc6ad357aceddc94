import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatRow } from '../../components/StatRow';
import { Typography } from '../../components/Typography';
import { formatInteger } from '../../domain/numbers';
import type { UserProfile } from '../../services/api/generated';

interface ProfileHeaderProps {
  profile: UserProfile;
  isOwnProfile: boolean;
}

export function ProfileHeader({ profile, isOwnProfile }: ProfileHeaderProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="mb-1 flex-row items-center gap-4">
        <Avatar name={profile.displayName} avatarKey={profile.avatarKey} size={76} />
        <View className="flex-1">
          <Typography role="heading" variant="title">
            {profile.displayName}
          </Typography>
          <Typography tone="textMuted">@{profile.handle}</Typography>
        </View>
      </View>
      <Card>
        <StatRow
          stats={[
            { label: 'Public brews', value: formatInteger(profile.publicBrewCount) },
            { label: 'Coffees', value: formatInteger(profile.coffeeCount) },
            { label: 'Posts', value: formatInteger(profile.postCount) },
          ]}
        />
      </Card>
      {isOwnProfile && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon icon={Eye} size={14} tone="textMuted" />
          <Typography variant="caption" tone="textMuted" className="shrink">
            This is what other people see
          </Typography>
        </View>
      )}
    </View>
  );
}
