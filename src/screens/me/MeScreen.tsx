import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useSyncNow } from '../../hooks/useSyncStatus';
import { APPEARANCE_OPTIONS } from './AppearanceScreen';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function MeScreen() {
  const navigation = useNavigation();
  const { appearance } = usePreferences();
  const reminders = useReminderSettings();
  const syncNow = useSyncNow();
  return (
    <Screen header={<TabHeader title="Me" />} onRefresh={syncNow}>
      <ProfileCard />
      <ListGroup>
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
      </ListGroup>
    </Screen>
  );
}
