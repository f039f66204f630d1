import { usePlatform } from '../contexts/PlatformContext';
import { useTheme } from '../contexts/ThemeContext';
import type { DateTimePickerProps } from '../platform/dateTimePicker';

/** The platform's date or time picker, in the theme's colours. */
export function DateTimeField(props: Omit<DateTimePickerProps, 'appearance'>) {
  const { DateTimePicker } = usePlatform();
  const { colors, isDark } = useTheme();
  const appearance = {
    isDark,
    textColor: colors.text,
    backgroundColor: colors.inset,
    accentColor: colors.accent,
  };
  return <DateTimePicker {...props} appearance={appearance} />;
}
