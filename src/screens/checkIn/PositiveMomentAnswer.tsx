import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/TextField';
import { usePlatform } from '../../contexts/PlatformContext';
import { formatPositiveMoment } from '../../domain/areas';
import { getPageError } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import type { LocalDate } from '../../domain/localDate';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { AnswerRow } from './AnswerRow';

interface Props {
  draft: CheckInDraft;
  localDate: LocalDate;
  onChange: (changes: Partial<CheckInDraft>) => void;
}

export function PositiveMomentAnswer({ draft, localDate, onChange }: Props) {
  const { haptics } = usePlatform();
  const isToday = localDate === useToday();
  return (
    <View style={styles.page}>
      <View role="radiogroup" aria-label="Answers" style={styles.list}>
        {[true, false].map(positiveMoment => (
          <AnswerRow
            key={String(positiveMoment)}
            label={formatPositiveMoment(positiveMoment, { isToday })}
            isSelected={draft.positiveMoment === positiveMoment}
            onPress={() => {
              haptics.tap();
              onChange({ positiveMoment });
            }}
          />
        ))}
      </View>
      {draft.positiveMoment && (
        <TextField
          label="What was it? (optional)"
          placeholder="A few words to look back on"
          multiline
          value={draft.positiveText}
          error={getPageError(draft, 'positiveMoment')}
          onChangeText={positiveText => onChange({ positiveText })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.card },
  list: { gap: spacing.tight },
});
