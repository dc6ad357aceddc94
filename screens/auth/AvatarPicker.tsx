import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { usePhotoChooser } from '../../components/usePhotoChooser';
import type { AvatarSelection } from '../../hooks/account/useAvatarSelection';

interface AvatarPickerProps {
  name: string;
  selection: AvatarSelection;
}

export function AvatarPicker({ name, selection }: AvatarPickerProps): ReactElement {
  const { choosePhoto } = usePhotoChooser(selection.setPhoto);
  const { avatarKey, uri } = selection;
  const hasPhoto = avatarKey !== null || uri !== null;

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
