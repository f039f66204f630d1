import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { AppearanceScreen } from '../../screens/me/AppearanceScreen';
import { BackupScreen } from '../../screens/me/BackupScreen';
import { ProfileScreen } from '../../screens/me/ProfileScreen';
import { RootStack } from '../RootStack';

export const signedOutRoutes = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
  </>
);

export const accountRoutes = (
  <>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="Appearance" component={AppearanceScreen} />
  </>
);
