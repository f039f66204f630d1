import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AreaId } from '../domain/areas';
import type { DateRange, LocalDate } from '../domain/localDate';
import type { CheckInRequest } from '../domain/openedCheckIn';

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Habits: undefined;
  Reading: undefined;
  Me: undefined;
};

export type RootRoutes = {
  // Every state
  Support: { isDuringCheckIn: boolean } | undefined;
  ForgotPassword: { email: string } | undefined;
  ResetPassword: { token: string };
  Privacy: undefined;

  // Signed out
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { isChallengeExpired: boolean } | undefined;
  TwoFactorChallenge: { challengeToken: string };

  // Signed in, before the disclaimer is accepted
  Disclaimer: undefined;

  // Signed in, while the app lock is shown
  Lock: undefined;

  // Signed in
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CheckIn: CheckInRequest;
  /** Without `noteId`, creates a note on `localDate` (default: today), titled `prompt` if given. */
  NoteEditor: { noteId?: string; localDate?: LocalDate; prompt?: string } | undefined;
  HabitEditor: { habitId: string } | undefined;
  ArchivedHabits: undefined;
  DayDetail: { localDate: LocalDate };
  Search: undefined;
  AreaDetail: { area: AreaId };
  Insights: undefined;
  YourWeek: undefined;
  Article: { articleId: string };
  Profile: undefined;
  Backup: undefined;
  Appearance: undefined;
  Reminders: undefined;
  Friends: undefined;
  BlockedPeople: undefined;
  TwoFactor: undefined;
  TwoFactorSetup: undefined;
  TwoFactorChange: { change: 'replaceCodes' | 'disable' };
  RecoveryCodes: { recoveryCodes: string[] };
  ChangePassword: undefined;
  Devices: undefined;
  AppLock: undefined;
  DeleteAccount: undefined;
  ExportReport: undefined;
  ReportPreview: { range: DateRange; areas: AreaId[]; includesNotes: boolean };
  ExportData: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
