import { AreaDetailScreen } from '../screens/areaDetail/AreaDetailScreen';
import { DisclaimerScreen } from '../screens/auth/DisclaimerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { TwoFactorChallengeScreen } from '../screens/auth/TwoFactorChallengeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { DayDetailScreen } from '../screens/dayDetail/DayDetailScreen';
import { ExportDataScreen } from '../screens/exportData/ExportDataScreen';
import { BlockedPeopleScreen } from '../screens/friends/BlockedPeopleScreen';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { ArchivedHabitsScreen } from '../screens/habits/ArchivedHabitsScreen';
import { HabitEditorScreen } from '../screens/habits/HabitEditorScreen';
import { SearchScreen } from '../screens/history/SearchScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { AppearanceScreen } from '../screens/me/AppearanceScreen';
import { BackupScreen } from '../screens/me/BackupScreen';
import { ProfileScreen } from '../screens/me/ProfileScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { ArticleScreen } from '../screens/reading/ArticleScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ExportReportScreen } from '../screens/report/ExportReportScreen';
import { ReportPreviewScreen } from '../screens/report/ReportPreviewScreen';
import { AppLockScreen } from '../screens/security/AppLockScreen';
import { ChangePasswordScreen } from '../screens/security/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/security/DeleteAccountScreen';
import { DevicesScreen } from '../screens/security/DevicesScreen';
import { RecoveryCodesScreen } from '../screens/security/RecoveryCodesScreen';
import { TwoFactorChangeScreen } from '../screens/security/TwoFactorChangeScreen';
import { TwoFactorScreen } from '../screens/security/TwoFactorScreen';
import { TwoFactorSetupScreen } from '../screens/security/TwoFactorSetupScreen';
import { YourWeekScreen } from '../screens/yourWeek/YourWeekScreen';
import { OVERLAY_OPTIONS } from './navigatorOptions';
import { RootStack } from './RootStack';
import { SignedInHome } from './SignedInHome';

export const signedOutRoutes = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="TwoFactorChallenge" component={TwoFactorChallengeScreen} />
  </>
);

export const disclaimerRoute = <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />;

export const signedInRoutes = (
  <>
    <RootStack.Screen name="Tabs" component={SignedInHome} />

    <RootStack.Screen name="CheckIn" component={CheckInScreen} options={OVERLAY_OPTIONS} />
    <RootStack.Screen name="AreaDetail" component={AreaDetailScreen} />
    <RootStack.Screen name="Insights" component={InsightsScreen} />
    <RootStack.Screen name="YourWeek" component={YourWeekScreen} />

    <RootStack.Screen name="DayDetail" component={DayDetailScreen} />
    <RootStack.Screen name="Search" component={SearchScreen} />
    <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} />

    <RootStack.Screen name="HabitEditor" component={HabitEditorScreen} />
    <RootStack.Screen name="ArchivedHabits" component={ArchivedHabitsScreen} />

    <RootStack.Screen name="Article" component={ArticleScreen} />

    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="Appearance" component={AppearanceScreen} />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
    <RootStack.Screen name="Friends" component={FriendsScreen} />
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />

    <RootStack.Screen name="TwoFactor" component={TwoFactorScreen} />
    <RootStack.Screen name="TwoFactorSetup" component={TwoFactorSetupScreen} />
    <RootStack.Screen name="TwoFactorChange" component={TwoFactorChangeScreen} />
    <RootStack.Screen name="RecoveryCodes" component={RecoveryCodesScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
    <RootStack.Screen name="AppLock" component={AppLockScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

    <RootStack.Screen name="ExportReport" component={ExportReportScreen} />
    <RootStack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    <RootStack.Screen name="ExportData" component={ExportDataScreen} />
    <RootStack.Screen name="Import" component={ImportScreen} />
  </>
);
