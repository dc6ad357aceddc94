import { useState } from 'react';
import type { ResizedPhoto } from '../../platform/imageResizer';
import { usePhotoUpload } from '../api/usePhotoUpload';

/** The stored avatar, a newly chosen file, or neither. */
interface AvatarSource {
  avatarKey: string | null;
  uri: string | null;
}

export interface AvatarSelection extends AvatarSource {
  setPhoto: (photo: ResizedPhoto) => void;
  removePhoto: () => void;
  /** Resolves to the media key of the selection. A chosen file is uploaded only once. */
  resolveAvatarKey: () => Promise<string | null>;
}

export function useAvatarSelection(initialAvatarKey: string | null): AvatarSelection {
  const uploadPhoto = usePhotoUpload();
  const [source, setSource] = useState<AvatarSource>({ avatarKey: initialAvatarKey, uri: null });

  return {
    ...source,
    setPhoto: ({ uri }) => setSource({ avatarKey: null, uri }),
    removePhoto: () => setSource({ avatarKey: null, uri: null }),
    resolveAvatarKey: async () =>
      source.uri === null ? source.avatarKey : uploadPhoto(source.uri),
  };
}
