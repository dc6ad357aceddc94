import { useRef, useState } from 'react';
import { pickResizedPhoto } from '../platform/pickResizedPhoto';
import { usePlatform } from '../platform/PlatformProvider';
import { useUploadPhotoMutation } from '../services/api/uploadApi';

/** The stored avatar, a newly chosen file, or neither. */
interface AvatarSource {
  avatarKey: string | null;
  uri: string | null;
}

export interface AvatarSelection extends AvatarSource {
  /** Rejects when the chosen file cannot be read as an image. */
  choosePhoto: () => Promise<void>;
  removePhoto: () => void;
  /** Resolves to the media key of the selection. A chosen file is uploaded only once. */
  uploadPhoto: () => Promise<string | null>;
}

export function useAvatarSelection(initialAvatarKey: string | null): AvatarSelection {
  const platform = usePlatform();
  const [sendUpload] = useUploadPhotoMutation();
  const [source, setSource] = useState<AvatarSource>({ avatarKey: initialAvatarKey, uri: null });
  const lastUpload = useRef<AvatarSource | null>(null);

  async function choosePhoto(): Promise<void> {
    const photo = await pickResizedPhoto(platform);
    if (photo !== null) {
      setSource({ avatarKey: null, uri: photo.uri });
    }
  }

  async function uploadPhoto(): Promise<string | null> {
    if (source.uri === null) {
      return source.avatarKey;
    }
    if (lastUpload.current?.uri !== source.uri) {
      const { key } = await sendUpload(source.uri).unwrap();
      lastUpload.current = { avatarKey: key, uri: source.uri };
    }
    return lastUpload.current.avatarKey;
  }

  return {
    ...source,
    choosePhoto,
    removePhoto: () => setSource({ avatarKey: null, uri: null }),
    uploadPhoto,
  };
}
