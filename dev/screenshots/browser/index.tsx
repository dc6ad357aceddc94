import type { InitialState } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { App } from '../../../App';
import type { PlatformServices } from '../../../platform/platformServices';
import { createStore, type DisposableStore } from '../../../store/createStore';
import { selectIsRestored } from '../../../store/sync/statusSelectors';
import { adoptSessionToken } from '../../browser/adoptSessionToken';
import { getSettingKey } from '../../browser/deviceSettings';
import { loadBrowserPlatform } from '../../browser/loadBrowserPlatform';
import { loadFonts } from '../../browser/loadFonts';
import { auditLayout } from './auditLayout';
import { disableLongTimers, waitUntilStable, withholdStalledResponses } from './timing';

interface RelaunchableAppProps {
  platform: PlatformServices;
}

function RelaunchableApp({ platform }: RelaunchableAppProps): ReactElement | null {
  const storeRef = useRef<DisposableStore>(null);
  const [app, setApp] = useState<ReactElement | null>(null);

  useEffect(() => {
    function showApp(initialState: InitialState | undefined): void {
      const store = storeRef.current;
      setApp(store && <App platform={platform} store={store} initialState={initialState} />);
    }

    window.sceneHost = {
      stopApp: () => setApp(null),
      startStore: async settings => {
        storeRef.current?.dispose();
        localStorage.clear();
        for (const [name, value] of Object.entries(settings)) {
          localStorage.setItem(getSettingKey(name), value);
        }
        await adoptSessionToken(platform);
        storeRef.current = createStore(platform);
      },
      isLogbookRestored: () =>
        storeRef.current !== null && selectIsRestored(storeRef.current.getState()),
      showApp,
      waitUntilStable,
      auditLayout,
    };
  }, [platform]);

  return app;
}

async function startSceneHost(): Promise<void> {
  const [platform] = await Promise.all([loadBrowserPlatform(), loadFonts()]);
  disableLongTimers();
  withholdStalledResponses();
  registerRootComponent(() => <RelaunchableApp platform={platform} />);
}

void startSceneHost();
