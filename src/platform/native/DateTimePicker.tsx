import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import type { DateTimePickerProps } from '../dateTimePicker';

/** The picker runs in UTC, so that no offset or daylight-saving gap can shift a value. */
function getPickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00Z`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59Z`) : undefined,
    onValueChange(_event: unknown, instant: Date) {
      const isoText = instant.toISOString();
      onChange(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
  };
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { formattedValue, accessibilityLabel, appearance } = props;
  const options = getPickerOptions(props);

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
