import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { useLocalTime } from '../contexts/LocalTimeContext';
import { usePlatform } from '../contexts/PlatformContext';
import { addDays } from '../domain/localDate';
import type { LocalDate } from '../domain/localDate';
import { computeReminderSchedule, findOfferedDate, REMINDER_TEXT } from '../domain/reminders';
import { getCurrentDate } from '../platform/device';
import { MAX_SCHEDULED_REMINDERS } from '../platform/pushService';
import { closeSupportSheet } from './closeSupportSheet';
import { useLocalQuery } from './useLocalQuery';
import { useReminderPermission } from './useReminderPermission';
import { useReminderSettings } from './useReminderSettings';

function logReminderError(error: unknown): void {
  console.warn('Updating reminders failed', error);
}

/** Includes tomorrow, which can already have a check-in after travel westward. */
function useNearbyCheckInDates(today: LocalDate): LocalDate[] | undefined {
  return useLocalQuery(
    ['nearbyCheckInDates', today],
    ['checkIns'],
    async ({ reader }) => {
      const range = { from: addDays(today, -1), to: addDays(today, 1) };
      return (await reader.readCheckIns(range)).map(checkIn => checkIn.localDate);
    },
    { isLowPriority: true },
  ).data;
}

function useScheduleUpdates(): void {
  const { clock, pushService } = usePlatform();
  const { isLoaded, settings } = useReminderSettings();
  const { isGranted } = useReminderPermission();
  const { date: today, timeZone } = useLocalTime();
  const checkInDates = useNearbyCheckInDates(today);

  useEffect(() => {
    if (!isLoaded || !checkInDates || isGranted === undefined) return;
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
  }, [clock, pushService, isLoaded, settings, isGranted, today, timeZone, checkInDates]);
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
