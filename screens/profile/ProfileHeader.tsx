import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatRow } from '../../components/StatRow';
import { Typography } from '../../components/Typography';
import { formatInteger } from '../../domain/values/numbers';
import type { UserProfile } from '../../services/api/generated';
import { ProfileIdentity } from './ProfileIdentity';

interface ProfileHeaderProps {
  profile: UserProfile;
  isOwnProfile: boolean;
}

export function ProfileHeader({ profile, isOwnProfile }: ProfileHeaderProps): ReactElement {
  return (
    <View className="gap-3">
      <ProfileIdentity user={profile} />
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
