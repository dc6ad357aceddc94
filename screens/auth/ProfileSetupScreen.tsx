import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/account/useSession';
import type { ScreenProps } from '../../navigation/types';
import { FooterPrompt } from './FooterPrompt';
import { FormIntro } from './FormIntro';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactElement {
  const { signOut } = useSession();
  return (
    <Screen>
      <FormIntro title="Set up your profile" className="mt-6">
        People see this when you post or comment. Your logbook stays private.
      </FormIntro>
      <ProfileForm submitLabel="Open my logbook">
        <ListGroup divided={false}>
          <ListRow
            icon={HeartHandshake}
            iconTone="accent"
            title="Community guidelines"
            subtitle="By continuing, you agree to them"
            onPress={() => navigation.navigate('Guidelines')}
          />
        </ListGroup>
      </ProfileForm>
      <FooterPrompt question="Wrong account?" label="Sign out" onPress={() => void signOut()} />
    </Screen>
  );
}
