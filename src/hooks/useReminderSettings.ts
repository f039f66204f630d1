import {
  DEFAULT_REMINDER_SETTINGS,
  describeWeekdays,
  reminderSettingsSchema,
} from '../domain/reminders';
import type { ReminderSettings } from '../domain/reminders';
import { useFormatter } from './useFormatter';
import { useUserSetting } from './useUserSetting';

interface ReminderSettingsState {
  isLoaded: boolean;
  settings: ReminderSettings;
  /** "Off", or the days and time, such as "Every day, 20:00". */
  summary: string;
  updateSettings(changes: Partial<ReminderSettings>): Promise<void>;
}

/** The signed-in user's reminder settings on this device. */
export function useReminderSettings(): ReminderSettingsState {
  const { formatTime } = useFormatter();
  const { isLoaded, value, setValue } = useUserSetting('reminders', reminderSettingsSchema);
  const settings = value ?? DEFAULT_REMINDER_SETTINGS;
  const { isEnabled, time, weekdays } = settings;
  return {
    isLoaded,
    settings,
    summary: isEnabled
      ? `${describeWeekdays(weekdays)}, ${formatTime(time.hour, time.minute)}`
      : 'Off',
    updateSettings: changes => setValue({ ...settings, ...changes }),
  };
}
