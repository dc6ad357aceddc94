// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createNativePlatform } from './adapters/createNativePlatform';
import { App } from './App';
import { createStore } from './store/createStore';

const platform = createNativePlatform();
const store = createStore(platform);

registerRootComponent(() => <App platform={platform} store={store} />);
