import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SCALE_FIELDS } from '../../domain/areas';
import type { CheckInDraft } from '../../domain/checkInDraft';
import { spacing } from '../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';

interface Props {
  draft: CheckInDraft;
  isLastPage: boolean;
  onNext: () => void;
  onSave: () => void;
}

/** An edit can be saved from any page, and can pass over an answer that an import lacks. */
export function CheckInButtons({ draft, isLastPage, onNext, onSave }: Props) {
  const isEditing = draft.openedVersion !== null;
  const advancesOnAnswer = SCALE_FIELDS.some(field => field === draft.page);
  if (advancesOnAnswer && !isEditing) return null;
  const needsAnswer =
    !isEditing && draft.page === 'positiveMoment' && draft.positiveMoment === null;
  const buttonProps = { isDisabled: needsAnswer, maxTextScale: 1.4, style: styles.button };
  return (
    <DoubleTapGuard>
      <View style={styles.row}>
        {!isLastPage && (
          <Button
            {...buttonProps}
            label="Next"
            variant={isEditing ? 'secondary' : 'primary'}
            onPress={onNext}
          />
        )}
        {(isLastPage || isEditing) && <Button {...buttonProps} label="Save" onPress={onSave} />}
      </View>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tight },
  button: { flex: 1 },
});
