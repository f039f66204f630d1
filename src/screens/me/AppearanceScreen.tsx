import { ChoiceRow, ListGroup } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/Toast';
import { usePreferences } from '../../contexts/PreferencesContext';
import type { Preferences } from '../../contexts/PreferencesContext';

export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
] as const;

const WEEK_START_OPTIONS = [
  { value: 'region', label: 'As usual in my region' },
  { value: 'monday', label: 'Monday' },
  { value: 'saturday', label: 'Saturday' },
  { value: 'sunday', label: 'Sunday' },
] as const;

export function AppearanceScreen() {
  const { appearance, weekStart, updatePreferences } = usePreferences();

  function applyPreferences(changes: Partial<Preferences>) {
    updatePreferences(changes).catch(() =>
      showToast('This choice couldn’t be kept. Your phone may be out of space.', 'error'),
    );
  }

  return (
    <Screen header={<StackHeader title="Appearance" />}>
      <SectionHeader title="Theme" />
      <ListGroup>
        {APPEARANCE_OPTIONS.map(({ value, ...row }) => (
          <ChoiceRow
            key={value}
            {...row}
            isSelected={value === appearance}
            onPress={() => applyPreferences({ appearance: value })}
          />
        ))}
      </ListGroup>
      <SectionHeader title="Week starts on" />
      <ListGroup>
        {WEEK_START_OPTIONS.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            label={label}
            isSelected={value === weekStart}
            onPress={() => applyPreferences({ weekStart: value })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
