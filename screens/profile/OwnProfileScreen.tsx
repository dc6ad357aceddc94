import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/account/useSession';
import type { TabScreenProps } from '../../navigation/types';
import { ProfileContent } from './ProfileContent';

export function OwnProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { user } = useSession();
  const settingsButton = (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
  return (
    <Screen scrollable={false} header={<LargeTitle title="Profile" actions={settingsButton} />}>
      {user && <ProfileContent userId={user.id} isOwnProfile />}
    </Screen>
  );
}
