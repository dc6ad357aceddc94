import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useSession } from '../hooks/account/useSession';
import { usePlatform } from '../platform/PlatformProvider';
import { useColors, useIsDark } from '../theme/useColors';
import { newPasswordRoutes, profileSetupRoutes, signedOutRoutes } from './authRoutes';
import { curationRoutes } from './curationRoutes';
import { discoverRoutes } from './discoverRoutes';
import { feedRoutes } from './feedRoutes';
import { logbookRoutes } from './logbookRoutes';
import { MainTabs } from './MainTabs';
import { scanRoutes } from './scanRoutes';
import { settingsRoutes } from './settingsRoutes';
import { Stack } from './Stack';

const signedInRoutes = (
  <Stack.Group>
    <Stack.Screen name="MainTabs" component={MainTabs} />
    {logbookRoutes}
    {scanRoutes}
    {feedRoutes}
    {discoverRoutes}
    {settingsRoutes}
    {curationRoutes}
  </Stack.Group>
);

const ROUTES_BY_SESSION_STATUS = {
  signedOut: signedOutRoutes,
  needsPassword: newPasswordRoutes,
  needsProfile: profileSetupRoutes,
  signedIn: signedInRoutes,
};

function useNavigationTheme(): Theme {
  const dark = useIsDark();
  const { background } = useColors();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
}

interface AppNavigatorProps {
  initialState?: InitialState;
}

export function AppNavigator({ initialState }: AppNavigatorProps): ReactElement | null {
  const { splashScreen } = usePlatform();
  const { status } = useSession();
  const theme = useNavigationTheme();

  // The splash screen stays up until the navigator is ready.
  if (status === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onReady={() => void splashScreen.hide()}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTES_BY_SESSION_STATUS[status]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
