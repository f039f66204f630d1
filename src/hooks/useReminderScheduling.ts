import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { useLocalTime } from '../contexts/LocalTimeContext';
import { usePlatform } from '../contexts/PlatformContext';
import { addDays } from '../domain/localDate';
import { computeReminderSchedule, findOfferedDate, REMINDER_TEXT } from '../domain/reminders';
import { getCurrentDate } from '../platform/device';
import { MAX_SCHEDULED_REMINDERS } from '../platform/pushService';
import { closeSupportSheet } from './closeSupportSheet';
import { useCheckIns } from './useRecords';
import { useReminderPermission } from './useReminderPermission';
import { useReminderSettings } from './useReminderSettings';

function logReminderError(error: unknown): void {
  console.warn('Updating reminders failed', error);
}

function useScheduleUpdates(): void {
  const { clock, pushService } = usePlatform();
  const { isLoaded, settings } = useReminderSettings();
  const { isGranted } = useReminderPermission();
  // A time zone change is noticed through the local date or hour.
  const today = useLocalTime().date;
  const timeZone = clock.getTimeZone();
  // After travel westward, tomorrow can already have a check-in.
  const checkIns = useCheckIns({ from: addDays(today, -1), to: addDays(today, 1) }).data;

  useEffect(() => {
    if (!isLoaded || !checkIns || isGranted === undefined) return;
    const checkInDates = checkIns.map(checkIn => checkIn.localDate);
    const reminders = computeReminderSchedule({
      settings,
      now: clock.now(),
      timeZone,
      checkInDates,
      occurrenceCount: MAX_SCHEDULED_REMINDERS,
    }).map(occurrence => ({
      id: `reminder-${occurrence.localDate}`,
      ...occurrence,
      ...REMINDER_TEXT,
    }));
    Promise.all([
      pushService.replaceReminders(isGranted ? reminders : []),
      ...checkInDates.map(date => pushService.dismissReminder(date)),
    ]).catch(logReminderError);
  }, [clock, pushService, isLoaded, settings, isGranted, today, timeZone, checkIns]);
}

function useTapNavigation(): void {
  const navigation = useNavigation();
  const { clock, pushService } = usePlatform();
  const { reader } = useUserSession().store;

  useEffect(
    () =>
      pushService.subscribeToTaps(({ localDate }) => {
        // The tap can arrive before the foreground event updates `useToday`.
        const today = getCurrentDate(clock);
        reader
          .readCheckIns({ from: localDate, to: localDate })
          .then(checkIns => {
            const checkInDates = checkIns.map(checkIn => checkIn.localDate);
            const earlierDate = findOfferedDate(localDate, today, checkInDates) ?? undefined;
            closeSupportSheet(navigation);
            navigation.navigate('CheckIn', { kind: 'quick', earlierDate });
          })
          .catch(logReminderError);
      }),
    [navigation, clock, pushService, reader],
  );
}

/**
 * Keeps the system's reminder schedule current, and opens the check-in when a reminder is tapped.
 * Mount it once, inside the signed-in navigator.
 */
export function useReminderScheduling(): void {
  useScheduleUpdates();
  useTapNavigation();
}
