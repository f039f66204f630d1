import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { getPageError, listStressors } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import type { CheckIn } from '../../domain/records';
import { spacing } from '../../theme';

const COMMON_STRESSORS = ['Work', 'School', 'Money', 'Health', 'Family', 'Relationships'];

interface Props {
  draft: CheckInDraft;
  /** The user's own stressors from these check-ins are offered again. */
  checkIns: CheckIn[];
  onChange: (changes: Partial<CheckInDraft>) => void;
}

export function StressorAnswers({ draft, checkIns, onChange }: Props) {
  const { stressors, typedStressor } = draft;
  const [initialOptions] = useState(() => [
    ...COMMON_STRESSORS,
    ...checkIns.flatMap(checkIn => checkIn.stressors),
    ...stressors,
  ]);
  const options = [...new Set([...initialOptions, ...stressors])];
  const error = getPageError(draft, 'stressors');

  function toggleStressor(stressor: string) {
    onChange({
      stressors: stressors.includes(stressor)
        ? stressors.filter(other => other !== stressor)
        : [...stressors, stressor],
    });
  }

  function addTypedStressor() {
    if (!error) onChange({ stressors: listStressors(draft), typedStressor: '' });
  }

  return (
    <View style={styles.page}>
      <ChipGroup>
        {options.map(stressor => (
          <Chip
            key={stressor}
            role="checkbox"
            label={stressor}
            isSelected={stressors.includes(stressor)}
            onPress={() => toggleStressor(stressor)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Something else"
        placeholder="Add your own"
        returnKeyType="done"
        value={typedStressor}
        error={error}
        onChangeText={text => onChange({ typedStressor: text })}
        onSubmitEditing={addTypedStressor}
      />
      {typedStressor.trim() !== '' && (
        <Button label="Add" icon="plus" variant="tonal" isCompact onPress={addTypedStressor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.card },
});
