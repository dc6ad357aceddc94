import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../platform/splashScreen';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
