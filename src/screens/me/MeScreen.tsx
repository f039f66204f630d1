import { useNavigation } from '@react-navigation/native';

import { BelowFold } from '../../components/BelowFold';
import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useAppLock } from '../../contexts/AppLockContext';
import { usePreferences } from '../../contexts/PreferencesContext';
import { formatCount } from '../../domain/text';
import { useUser } from '../../hooks/useAuth';
import { useFriends } from '../../hooks/useFriends';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { APPEARANCE_OPTIONS } from './AppearanceScreen';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function MeScreen() {
  const navigation = useNavigation();
  const { appearance } = usePreferences();
  const reminders = useReminderSettings();
  const { twoFactorEnabled } = useUser();
  const appLock = useAppLock();
  const requestCount = useFriends().data?.filter(friend => friend.state === 'incoming').length;
  const syncNow = useSyncNow();
  return (
    <Screen header={<TabHeader title="Me" />} onRefresh={syncNow}>
      <ProfileCard />
      <ListGroup>
        <ListRow
          icon="account-multiple-outline"
          label="Friends"
          value={requestCount ? formatCount(requestCount, 'request') : undefined}
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow
          icon="bell-outline"
          label="Reminders"
          value={reminders.summary}
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="theme-light-dark"
          label="Appearance"
          value={APPEARANCE_OPTIONS.find(option => option.value === appearance)?.label}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="shield-key-outline"
          label="Two-factor sign-in"
          value={twoFactorEnabled ? 'On' : 'Off'}
          onPress={() => navigation.navigate('TwoFactor')}
        />
        <ListRow
          icon="lock-outline"
          label="App lock"
          value={appLock.isEnabled ? 'On' : 'Off'}
          onPress={() => navigation.navigate('AppLock')}
        />
        <ListRow
          icon="key-outline"
          label="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="cellphone-link"
          label="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="eye-off-outline"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <BelowFold>
        <ListGroup>
          <ListRow
            icon="cloud-outline"
            label="Backup"
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="file-chart-outline"
            label="Export report"
            value="PDF"
            onPress={() => navigation.navigate('ExportReport')}
          />
          <ListRow
            icon="tray-arrow-up"
            label="Export data"
            onPress={() => navigation.navigate('ExportData')}
          />
          <ListRow
            icon="tray-arrow-down"
            label="Import"
            onPress={() => navigation.navigate('Import')}
          />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            label="Delete account"
            isDestructive
            hasChevron={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </BelowFold>
    </Screen>
  );
}
