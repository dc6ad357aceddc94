import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastContext';
import type { ScreenProps } from '../../navigation/types';
import { ProfileForm } from '../auth/ProfileForm';
import { useCloseScreen } from '../useCloseScreen';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { showToast } = useToast();
  const closeScreen = useCloseScreen();

  function finishEditing(): void {
    showToast({ message: 'Profile saved' });
    closeScreen();
  }

  return (
    <Screen header={<NavigationBar title="Edit profile" onBack={navigation.goBack} />}>
      <ProfileForm submitLabel="Save profile" onSaved={finishEditing}>
        <Notice
          variant="neutral"
          icon={Eye}
          message="Other people see your photo, name and handle, but never your e-mail."
        />
      </ProfileForm>
    </Screen>
  );
}
