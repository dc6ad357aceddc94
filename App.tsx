import './global.css';
import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/ToastProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { MediaSourceProvider } from './navigation/MediaSourceProvider';
import { PlatformProvider } from './platform/PlatformProvider';
import type { PlatformServices } from './platform/platformServices';
import type { AppStore } from './store/types';

interface AppProps {
  platform: PlatformServices;
  /** The result of `createStore(platform)`. */
  store: AppStore;
  /** Opens the app on these routes instead of the first screen. */
  initialState?: InitialState;
}

export function App({ platform, store, initialState }: AppProps): ReactElement {
  function handleRenderError(error: unknown): void {
    platform.crashReporter.reportError(error);
    // An error during start-up would otherwise leave the splash screen over the fallback view.
    void platform.splashScreen.hide();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformProvider platform={platform}>
            <StoreProvider store={store}>
              <MediaSourceProvider>
                <ToastProvider>
                  <ErrorBoundary onError={handleRenderError}>
                    <AppNavigator initialState={initialState} />
                  </ErrorBoundary>
                </ToastProvider>
              </MediaSourceProvider>
            </StoreProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
