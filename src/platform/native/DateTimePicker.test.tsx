import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { getLocalTime } from '../../domain/localDate';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn(), uses24HourClock: () => true }));

function openAndroidPicker(props) {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<DateTimePicker {...props} appearance={{}} accessibilityLabel="Picker" />);
  fireEvent.press(screen.getByRole('button', { name: 'Picker' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('in %s', timeZone => {
  beforeEach(() => jest.mocked(getTimeZone).mockReturnValue(timeZone));

  it.each([
    ['date', '2026-03-08'],
    ['time', '02:30'],
  ])('returns a confirmed %s unchanged', (mode, value) => {
    const onChange = jest.fn();
    const options = openAndroidPicker({ mode, value, onChange });

    options.onValueChange({}, options.value);

    expect(onChange).toHaveBeenCalledWith(value);
  });

  it("passes bounds that fall on their dates in the device's time zone", () => {
    const bounds = { minimumDate: '2026-03-01', maximumDate: '2026-03-10' };

    const options = openAndroidPicker({ mode: 'date', value: '2026-03-08', ...bounds });

    expect(options.timeZoneName).toBe(timeZone);
    expect(getLocalTime(options.minimumDate.getTime(), timeZone).date).toBe(bounds.minimumDate);
    expect(getLocalTime(options.maximumDate.getTime(), timeZone).date).toBe(bounds.maximumDate);
  });
});
