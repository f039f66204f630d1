import './dateTimePicker.css';

import type { DateTimePickerProps } from '../../src/platform';

/** Looks like the phone's compact control. A transparent input over it opens the browser's picker. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, formattedValue, accessibilityLabel, appearance, onChange } = props;
  return (
    <div
      className="date-time-picker"
      style={{
        color: appearance.textColor,
        backgroundColor: appearance.backgroundColor,
        accentColor: appearance.accentColor,
        outlineColor: appearance.accentColor,
        colorScheme: appearance.isDark ? 'dark' : 'light',
      }}
    >
      <span aria-hidden>{formattedValue}</span>
      {/* Uncontrolled, so that a partly typed value stays in the field until it is valid. */}
      <input
        ref={input => {
          if (input && document.activeElement !== input) input.value = value;
        }}
        type={mode}
        required
        min={props.minimumDate}
        max={props.maximumDate}
        aria-label={accessibilityLabel}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={({ target }) => {
          target.value = value;
        }}
      />
    </div>
  );
}
