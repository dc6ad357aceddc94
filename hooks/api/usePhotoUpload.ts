import { useRef } from 'react';
import { uploadApi } from '../../services/api/uploadApi';

/**
 * The returned function resolves to a photo's media key, or rejects with an ApiError. A retry reuses
 * the key. It is not stored with a draft, because the server purges unattached media.
 */
export function usePhotoUpload(): (uri: string) => Promise<string> {
  const [sendUpload] = uploadApi.endpoints.uploadPhoto.useMutation();
  const lastUploadRef = useRef<{ uri: string; key: string }>(null);

  return async uri => {
    if (lastUploadRef.current?.uri !== uri) {
      const { key } = await sendUpload(uri).unwrap();
      lastUploadRef.current = { uri, key };
    }
    return lastUploadRef.current.key;
  };
}
