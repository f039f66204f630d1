import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { TwoFactorChallengeScreen } from '../../screens/auth/TwoFactorChallengeScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { BlockedPeopleScreen } from '../../screens/friends/BlockedPeopleScreen';
import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { AppearanceScreen } from '../../screens/me/AppearanceScreen';
import { BackupScreen } from '../../screens/me/BackupScreen';
import { ProfileScreen } from '../../screens/me/ProfileScreen';
import { AppLockScreen } from '../../screens/security/AppLockScreen';
import { ChangePasswordScreen } from '../../screens/security/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/security/DeleteAccountScreen';
import { DevicesScreen } from '../../screens/security/DevicesScreen';
import { RecoveryCodesScreen } from '../../screens/security/RecoveryCodesScreen';
import { TwoFactorChangeScreen } from '../../screens/security/TwoFactorChangeScreen';
import { TwoFactorScreen } from '../../screens/security/TwoFactorScreen';
import { TwoFactorSetupScreen } from '../../screens/security/TwoFactorSetupScreen';
import { RootStack } from '../RootStack';

export const signedOutRoutes = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="TwoFactorChallenge" component={TwoFactorChallengeScreen} />
  </>
);

export const accountRoutes = (
  <>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="Appearance" component={AppearanceScreen} />
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <RootStack.Screen name="Friends" component={FriendsScreen} />
    <RootStack.Screen name="AppLock" component={AppLockScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
    <RootStack.Screen name="RecoveryCodes" component={RecoveryCodesScreen} />
    <RootStack.Screen name="TwoFactorChange" component={TwoFactorChangeScreen} />
    <RootStack.Screen name="TwoFactor" component={TwoFactorScreen} />
    <RootStack.Screen name="TwoFactorSetup" component={TwoFactorSetupScreen} />
  </>
);
