import type { DateTimePickerProps } from '../../src/platform';

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, appearance, onChange } = props;
  return (
    // Uncontrolled, so that a partly typed value stays in the field until it is valid.
    <input
      ref={input => {
        if (input && document.activeElement !== input) input.value = value;
      }}
      type={mode}
      required
      min={minimumDate}
      max={maximumDate}
      aria-label={accessibilityLabel}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={({ target }) => {
        target.value = value;
      }}
      style={{
        boxSizing: 'border-box',
        minHeight: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: '15px Pretendard-SemiBold, system-ui',
        color: appearance.textColor,
        backgroundColor: appearance.backgroundColor,
        accentColor: appearance.accentColor,
        colorScheme: appearance.isDark ? 'dark' : 'light',
      }}
    />
  );
}
