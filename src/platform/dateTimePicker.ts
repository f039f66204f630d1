import type { ComponentType } from 'react';

import type { LocalDate } from '../domain/localDate';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** `value` as the user reads it, for platforms whose picker has no control of its own. */
  formattedValue: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  accessibilityLabel: string;
  appearance: {
    isDark: boolean;
    textColor: string;
    backgroundColor: string;
    accentColor: string;
  };
  onChange(value: string): void;
}

/** A compact control for the end of a row. It shows `value` and opens the system picker. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
