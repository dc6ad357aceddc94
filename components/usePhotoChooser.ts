import { useTransition } from 'react';
import type { ResizedPhoto } from '../platform/imageResizer';
import { usePlatform } from '../platform/PlatformProvider';
import { useToast } from './ToastContext';

interface PhotoChooser {
  isChoosing: boolean;
  choosePhoto: () => void;
}

/** Passes a resized library photo to `onChosen`. A failure of either step shows in a toast. */
export function usePhotoChooser(
  onChosen: (photo: ResizedPhoto) => Promise<void> | void,
): PhotoChooser {
  const { crashReporter, imageResizer, photoPicker } = usePlatform();
  const { showToast } = useToast();
  const [isChoosing, startChoosing] = useTransition();

  async function pickResizedPhoto(): Promise<void> {
    try {
      const pickedUri = await photoPicker.pickPhoto();
      if (pickedUri !== null) {
        await onChosen(await imageResizer.resizePhoto(pickedUri));
      }
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ variant: 'error', message: "That photo can't be read. Try another one." });
    }
  }

  return { isChoosing, choosePhoto: () => startChoosing(pickResizedPhoto) };
}
