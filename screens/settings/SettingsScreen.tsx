import Ban from 'lucide-react-native/icons/ban';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useSession } from '../../hooks/account/useSession';
import { useSyncStatus } from '../../hooks/logbook/useSyncStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformProvider';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { ExportRow } from './ExportRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { summarizeSync } from './syncSummary';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const { user } = useSession();
  const { config } = usePlatform();
  const syncSummary = summarizeSync(useSyncStatus(), useIsOnline());
  if (user === null) {
    return null;
  }

  return (
    <Screen header={<NavigationBar title="Settings" onBack={navigation.goBack} />}>
      <ProfileCard user={user} onPress={() => navigation.navigate('EditProfile')} />
      <ListGroup title="Privacy">
        <DefaultVisibilityRow visibility={user.defaultVisibility} />
        <ListRow
          icon={Ban}
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      <ListGroup title="Your data">
        <ExportRow />
        <ListRow
          icon={Upload}
          title="Import a logbook"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={syncSummary.icon}
          iconTone={syncSummary.iconVariant === 'accent' ? 'accent' : 'text'}
          title="Sync"
          value={syncSummary.title}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </ListGroup>
      <ListGroup title="Community">
        {user.role === 'curator' && (
          <ListRow
            icon={ShieldCheck}
            title="Curation"
            onPress={() => navigation.navigate('Curation')}
          />
        )}
        <ListRow
          icon={HeartHandshake}
          title="Community guidelines"
          onPress={() => navigation.navigate('Guidelines')}
        />
      </ListGroup>
      <ListGroup title="Account">
        <ListRow
          icon={KeyRound}
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        <ListRow
          icon={Trash}
          title="Delete account"
          destructive
          hasChevron={false}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <Typography variant="caption" tone="textMuted" className="mt-1 text-center">
        Signed in as {user.email}
        {'\n'}
        Peaberry {config.appVersion}
      </Typography>
    </Screen>
  );
}
