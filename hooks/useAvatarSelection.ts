import { useState } from 'react';
import { usePlatform } from '../platform/PlatformProvider';
import { useUploadPhotoMutation } from '../services/api/uploadApi';

interface AvatarSource {
  /** Null while a chosen photo has not been uploaded. */
  avatarKey: string | null;
  uri: string | null;
}

export interface AvatarSelection extends AvatarSource {
  /** Rejects when the chosen file cannot be read as an image. */
  choosePhoto: () => Promise<void>;
  removePhoto: () => void;
  /** Uploads a chosen photo once, and resolves to the media key of the selection. */
  uploadPhoto: () => Promise<string | null>;
}

export function useAvatarSelection(initialAvatarKey: string | null): AvatarSelection {
  const { photoPicker, imageResizer } = usePlatform();
  const [sendUpload] = useUploadPhotoMutation();
  const [source, setSource] = useState<AvatarSource>({ avatarKey: initialAvatarKey, uri: null });

  async function choosePhoto(): Promise<void> {
    const pickedUri = await photoPicker.pickPhoto();
    if (pickedUri !== null) {
      const { uri } = await imageResizer.resizePhoto(pickedUri);
      setSource({ avatarKey: null, uri });
    }
  }

  async function uploadPhoto(): Promise<string | null> {
    if (source.avatarKey !== null || source.uri === null) {
      return source.avatarKey;
    }
    const { key } = await sendUpload(source.uri).unwrap();
    setSource({ ...source, avatarKey: key });
    return key;
  }

  return {
    ...source,
    choosePhoto,
    removePhoto: () => setSource({ avatarKey: null, uri: null }),
    uploadPhoto,
  };
}
