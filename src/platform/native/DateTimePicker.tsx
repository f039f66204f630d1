import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { getTimeZone, uses24HourClock } from 'react-native-localize';

import { getLocalTime, type LocalDate } from '../../domain/localDate';
import { createWallTimeResolver } from '../../domain/wallTime';
import type { DateTimePickerProps } from '../dateTimePicker';

const NOON = { hour: 12, minute: 0 };

/** Uses the device's time zone, in which Android's calendar reads its bounds whatever it is given. */
function getDateOptions({ value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  const timeZoneName = getTimeZone();
  const resolveWallTime = createWallTimeResolver(timeZoneName);
  const toInstant = (date: LocalDate) => new Date(resolveWallTime(date, NOON));
  return {
    mode: 'date' as const,
    timeZoneName,
    value: toInstant(value),
    minimumDate: minimumDate ? toInstant(minimumDate) : undefined,
    maximumDate: maximumDate ? toInstant(maximumDate) : undefined,
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(getLocalTime(instant.getTime(), timeZoneName).date),
  };
}

/** Uses UTC, so that no daylight-saving gap can shift the time. */
function getTimeOptions({ value, onChange }: DateTimePickerProps) {
  return {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(instant.toISOString().slice(11, 16)),
  };
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { formattedValue, accessibilityLabel, appearance } = props;
  const options = props.mode === 'date' ? getDateOptions(props) : getTimeOptions(props);

  if (Platform.OS === 'ios') {
    return (
      <NativePicker
        {...options}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        accentColor={appearance.accentColor}
        themeVariant={appearance.isDark ? 'dark' : 'light'}
      />
    );
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: formattedValue }}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: uses24HourClock() })}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: appearance.backgroundColor },
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.value, { color: appearance.textColor }]}>{formattedValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 12 },
  pressed: { opacity: 0.7 },
  value: { fontFamily: 'Pretendard-SemiBold', fontSize: 15 },
});
