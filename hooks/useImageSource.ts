import { useCallback, useMemo } from 'react';
import type { LocalPhoto } from '../domain/records';
import { usePlatform } from '../platform/PlatformProvider';
import { buildAuthHeaders } from '../services/api/apiContext';
import { useAppSelector } from '../store/hooks';
import { selectToken } from '../store/session/selectors';

interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

interface PhotoOwner {
  photoKey: string | null;
  localPhoto?: LocalPhoto | null;
}

/** The returned function keeps its identity for the whole session. */
export function useMediaSourceResolver(): (mediaKey: string) => Required<ImageSource> {
  const { apiUrl } = usePlatform().config;
  const token = useAppSelector(selectToken);
  return useCallback(
    mediaKey => ({
      uri: `${apiUrl}/media/${encodeURIComponent(mediaKey)}`,
      headers: buildAuthHeaders(token),
    }),
    [apiUrl, token],
  );
}

/** Prefers the local file. Memoized, because expo-image refetches for every new source object. */
export function useImageSource({ photoKey, localPhoto }: PhotoOwner): ImageSource | null {
  const { files } = usePlatform();
  const resolveMediaSource = useMediaSourceResolver();
  const fileName = localPhoto?.fileName;
  return useMemo(() => {
    if (fileName !== undefined) {
      return { uri: files.getPhotoUri(fileName) };
    }
    return photoKey === null ? null : resolveMediaSource(photoKey);
  }, [fileName, files, photoKey, resolveMediaSource]);
}
