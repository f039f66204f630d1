import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/DateTimeField';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup, ListRow, SwitchRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import type { Weekday } from '../../domain/localDate';
import { describeWeekdays } from '../../domain/reminders';
import type { ReminderSettings } from '../../domain/reminders';
import { parseWallTime, serializeWallTime } from '../../domain/wallTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { ReminderPreview } from './ReminderPreview';
import { WeekdayPicker } from './WeekdayPicker';

const PERMISSION_TITLE = 'Notifications are off for Evenday';

function showSaveError() {
  showToast('That change wasn’t saved. Please try again.', 'error');
}

function PermissionNotice({ onOpenSettings }: { onOpenSettings: () => void }) {
  useAnnouncement(PERMISSION_TITLE);
  return (
    <Card variant="notice">
      <View role="alert">
        <Text variant="subheading" color="noticeText">
          {PERMISSION_TITLE}
        </Text>
        <Text color="noticeText">
          Reminders can’t reach you until you allow them in your phone’s settings.
        </Text>
      </View>
      <Button label="Open settings" variant="notice" isCompact onPress={onOpenSettings} />
    </Card>
  );
}

function ReminderForm() {
  const { settings, updateSettings } = useReminderSettings();
  const { isGranted, requestPermission, openSettings } = useReminderPermission();
  const [wasRequested, setWasRequested] = useState(false);
  const formattedTime = useFormatter().formatTime(settings.time.hour, settings.time.minute);

  function saveChanges(changes: Partial<ReminderSettings>) {
    updateSettings(changes).catch(showSaveError);
  }

  async function setIsEnabled(isEnabled: boolean) {
    if (!isEnabled || (await requestPermission())) saveChanges({ isEnabled });
    setWasRequested(isEnabled);
  }

  function setWeekdays(weekdays: Weekday[]) {
    if (weekdays.length > 0) saveChanges({ weekdays });
    else showToast('Keep one day, or turn reminders off.', 'error');
  }

  return (
    <>
      {isGranted === false && (settings.isEnabled || wasRequested) ? (
        <PermissionNotice onOpenSettings={() => void openSettings()} />
      ) : (
        <ReminderPreview formattedTime={formattedTime} />
      )}
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          label={'Remind me to check\u00A0in'}
          isOn={settings.isEnabled}
          onChange={isOn => void setIsEnabled(isOn).catch(showSaveError)}
        />
        {settings.isEnabled && (
          <ListRow
            icon="clock-outline"
            label="Time"
            trailing={
              <DateTimeField
                mode="time"
                accessibilityLabel="Reminder time"
                value={serializeWallTime(settings.time)}
                formattedValue={formattedTime}
                onChange={value => saveChanges({ time: parseWallTime(value) })}
              />
            }
          />
        )}
        {settings.isEnabled && (
          <View>
            <ListRow
              icon="calendar-week"
              label="Days"
              value={describeWeekdays(settings.weekdays)}
            />
            <WeekdayPicker weekdays={settings.weekdays} onChange={setWeekdays} />
          </View>
        )}
      </ListGroup>
      <InlineMessage message="We skip the reminder on days you’ve already checked in. If you’re away for many weeks, reminders slow down, then pause until you’re back." />
    </>
  );
}

export function RemindersScreen() {
  const { isLoaded } = useReminderSettings();
  return (
    <Screen header={<StackHeader title="Reminders" />}>
      {isLoaded ? <ReminderForm /> : <Skeleton cardHeights={[170, 56]} />}
    </Screen>
  );
}
