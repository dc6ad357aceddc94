import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/ToastContext';
import type { AvatarSelection } from '../../hooks/useAvatarSelection';
import { getErrorCodeText } from '../../services/api/errorText';

interface AvatarPickerProps {
  name: string;
  selection: AvatarSelection;
}

export function AvatarPicker({ name, selection }: AvatarPickerProps): ReactElement {
  const { showToast } = useToast();
  const { avatarKey, uri } = selection;
  const hasPhoto = avatarKey !== null || uri !== null;

  function choosePhoto(): void {
    selection
      .choosePhoto()
      .catch(() => showToast({ variant: 'error', message: getErrorCodeText('image_invalid') }));
  }

  return (
    <View className="my-2 flex-row items-center gap-4">
      <Avatar name={name} avatarKey={avatarKey} uri={uri} size={84} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-4">
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon={Camera}
          variant="secondary"
          size="medium"
          onPress={choosePhoto}
        />
        {hasPhoto && (
          <TextButton label="Remove" aria-label="Remove photo" onPress={selection.removePhoto} />
        )}
      </View>
    </View>
  );
}
