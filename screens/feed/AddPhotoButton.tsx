import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTransition, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/ToastContext';
import { usePlatform } from '../../platform/PlatformProvider';
import { getErrorCodeText } from '../../services/api/errorText';

interface AddPhotoButtonProps {
  hasPhoto: boolean;
  disabled: boolean;
  onChoosePhoto: () => Promise<void>;
}

export function AddPhotoButton({
  hasPhoto,
  disabled,
  onChoosePhoto,
}: AddPhotoButtonProps): ReactElement {
  const { crashReporter } = usePlatform();
  const { showToast } = useToast();
  const [isChoosing, startChoosing] = useTransition();

  function handleError(error: unknown): void {
    crashReporter.reportError(error);
    showToast({ message: getErrorCodeText('image_invalid'), variant: 'error' });
  }

  return (
    <IconButton
      icon={ImagePlus}
      label={hasPhoto ? 'Replace photo' : 'Add a photo'}
      loading={isChoosing}
      disabled={disabled}
      onPress={() => startChoosing(() => onChoosePhoto().catch(handleError))}
    />
  );
}
