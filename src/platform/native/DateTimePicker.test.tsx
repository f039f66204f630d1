import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

it.each([
  ['date', '2026-03-08'],
  ['time', '02:30'],
] as const)('returns a confirmed %s unchanged', (mode, value) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  const props = { mode, value, formattedValue: value, appearance: {}, onChange };
  render(<DateTimePicker {...props} accessibilityLabel="Picker" />);

  fireEvent.press(screen.getByRole('button', { name: 'Picker' }));
  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  options.onValueChange({}, options.value);

  expect(onChange).toHaveBeenCalledWith(value);
});
