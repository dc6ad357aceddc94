import { useCallback } from 'react';
import { usePlatform } from '../../platform/PlatformProvider';
import { buildAuthHeaders } from '../../services/api/apiContext';
import { useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/session/selectors';

interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** The returned function keeps its identity for the whole session. */
export function useMediaSourceResolver(): (mediaKey: string) => MediaSource {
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
