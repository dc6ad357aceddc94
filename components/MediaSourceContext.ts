import type { ImageSource } from 'expo-image';
import { createContext, useContext, useMemo } from 'react';

type MediaSourceResolver = (mediaKey: string) => ImageSource | null;

/** Resolves a media key to an authenticated request, so that components need no session. */
export const MediaSourceContext = createContext<MediaSourceResolver>(() => null);

/** Prefers the local `uri`. Memoized because expo-image refetches when `source` changes identity. */
export function useImageSource(mediaKey?: string | null, uri?: string | null): ImageSource | null {
  const resolveMediaSource = useContext(MediaSourceContext);
  return useMemo(() => {
    if (uri) {
      return { uri };
    }
    return mediaKey ? resolveMediaSource(mediaKey) : null;
  }, [mediaKey, resolveMediaSource, uri]);
}
