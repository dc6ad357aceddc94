import type { ReactElement, ReactNode } from 'react';
import { MediaSourceContext } from '../components/MediaSourceContext';
import { useMediaSourceResolver } from '../hooks/api/useMediaSourceResolver';

interface MediaSourceProviderProps {
  children: ReactNode;
}

/** Lets Photo and Avatar load media with the current session's token. */
export function MediaSourceProvider({ children }: MediaSourceProviderProps): ReactElement {
  const resolveMediaSource = useMediaSourceResolver();
  return <MediaSourceContext value={resolveMediaSource}>{children}</MediaSourceContext>;
}
