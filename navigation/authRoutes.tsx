import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { GuidelinesScreen } from '../screens/auth/GuidelinesScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { Stack } from './Stack';

export const signedOutRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </Stack.Group>
);

export const newPasswordRoutes = (
  <Stack.Group>
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
  </Stack.Group>
);

export const profileSetupRoutes = (
  <Stack.Group>
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
  </Stack.Group>
);
