import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { usePhotoChooser } from '../../components/usePhotoChooser';
import type { ResizedPhoto } from '../../platform/imageResizer';

interface AddPhotoButtonProps {
  hasPhoto: boolean;
  disabled: boolean;
  onPhotoChosen: (photo: ResizedPhoto) => Promise<void>;
}

export function AddPhotoButton({
  hasPhoto,
  disabled,
  onPhotoChosen,
}: AddPhotoButtonProps): ReactElement {
  const { isChoosing, choosePhoto } = usePhotoChooser(onPhotoChosen);

  return (
    <IconButton
      icon={ImagePlus}
      label={hasPhoto ? 'Replace photo' : 'Add a photo'}
      loading={isChoosing}
      disabled={disabled}
      onPress={choosePhoto}
    />
  );
}
