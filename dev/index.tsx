import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createStore } from '../store/createStore';
import { adoptSessionToken } from './browser/adoptSessionToken';
import { loadBrowserPlatform } from './browser/loadBrowserPlatform';
import { loadFonts } from './browser/loadFonts';

async function startPreview(): Promise<void> {
  const [platform] = await Promise.all([loadBrowserPlatform(), loadFonts()]);
  await adoptSessionToken(platform);
  const store = createStore(platform);
  registerRootComponent(() => <App platform={platform} store={store} />);
}

void startPreview();
