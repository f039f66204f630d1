import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressSegments } from '../../components/Progress';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface Props {
  pageNumber: number;
  pageCount: number;
  /** Absent on the first page. */
  onBack?: () => void;
  onClose: () => void;
  /** Present while editing, when every page can save. */
  onSave?: () => void;
}

export function CheckInHeader({ pageNumber, pageCount, onBack, onClose, onSave }: Props) {
  const closeButton = (
    <IconButton icon="close" accessibilityLabel="Close check-in" onPress={onClose} />
  );
  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton icon="chevron-left" accessibilityLabel="Previous question" onPress={onBack} />
      ) : (
        closeButton
      )}
      <View style={styles.progress}>
        <ProgressSegments accessibilityLabel="Question" value={pageNumber} total={pageCount} />
      </View>
      <Text variant="caption" color="textSecondary" maxScale={1.2}>
        {pageNumber} of {pageCount}
      </Text>
      {onSave ? (
        <Button label="Save" isCompact maxTextScale={1.2} onPress={onSave} />
      ) : (
        onBack && closeButton
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
  },
  progress: { flex: 1 },
});
