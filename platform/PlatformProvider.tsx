import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { PlatformServices } from './platformServices';

const PlatformContext = createContext<PlatformServices | null>(null);

interface PlatformProviderProps {
  platform: PlatformServices;
  children: ReactNode;
}

export function PlatformProvider({ platform, children }: PlatformProviderProps): ReactElement {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformServices {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform was called outside PlatformProvider');
  }
  return platform;
}
