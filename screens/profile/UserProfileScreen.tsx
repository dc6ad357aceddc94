import Ban from 'lucide-react-native/icons/ban';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/account/useSession';
import { useUserProfile } from '../../hooks/profile/useUserProfile';
import type { ScreenProps } from '../../navigation/types';
import { BlockUserSheet } from '../feed/BlockUserSheet';
import { ProfileContent } from './ProfileContent';

export function UserProfileScreen({ navigation, route }: ScreenProps<'UserProfile'>): ReactElement {
  const { userId } = route.params;
  const isOwnProfile = useSession().user?.id === userId;
  const profile = useUserProfile(userId).data;
  const [isBlockSheetVisible, setIsBlockSheetVisible] = useState(false);

  const action = isOwnProfile ? (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  ) : (
    profile && (
      <IconButton
        icon={Ban}
        label={`Block ${profile.displayName}`}
        onPress={() => setIsBlockSheetVisible(true)}
      />
    )
  );
  return (
    <Screen
      scrollable={false}
      header={<NavigationBar title="Profile" onBack={navigation.goBack} actions={action} />}
    >
      <ProfileContent userId={userId} isOwnProfile={isOwnProfile} />
      {profile && (
        <BlockUserSheet
          user={profile}
          visible={isBlockSheetVisible}
          onClose={() => setIsBlockSheetVisible(false)}
          onBlocked={navigation.goBack}
        />
      )}
    </Screen>
  );
}
