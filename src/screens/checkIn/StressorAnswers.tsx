import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { getPageError, listStressors } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import type { LocalDate } from '../../domain/localDate';
import { getSignalRange } from '../../domain/usualRange';
import { useCheckIns } from '../../hooks/useRecords';
import { spacing } from '../../theme';

const COMMON_STRESSORS = ['Work', 'School', 'Money', 'Health', 'Family', 'Relationships'];

interface Props {
  draft: CheckInDraft;
  /** The user's own stressors from the weeks before this date are offered again. */
  localDate: LocalDate;
  onChange: (changes: Partial<CheckInDraft>) => void;
}

export function StressorAnswers({ draft, localDate, onChange }: Props) {
  const { stressors, typedStressor } = draft;
  const { data: checkIns = [] } = useCheckIns(getSignalRange(localDate));
  const [initialStressors] = useState(stressors);
  const recentStressors = checkIns.flatMap(checkIn => checkIn.stressors);
  const options = [
    ...new Set([...COMMON_STRESSORS, ...recentStressors, ...initialStressors, ...stressors]),
  ];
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
