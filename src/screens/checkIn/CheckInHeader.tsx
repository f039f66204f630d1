import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ProgressSegments } from '../../components/Progress';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface Props {
  pageNumber: number;
  pageCount: number;
  onBack: () => void;
  onClose: () => void;
}

export function CheckInHeader({ pageNumber, pageCount, onBack, onClose }: Props) {
  const isFirstPage = pageNumber === 1;
  const closeButton = (
    <IconButton icon="close" accessibilityLabel="Close check-in" onPress={onClose} />
  );
  return (
    <View style={styles.header}>
      {isFirstPage ? (
        closeButton
      ) : (
        <IconButton icon="chevron-left" accessibilityLabel="Previous question" onPress={onBack} />
      )}
      <View style={styles.progress}>
        <ProgressSegments accessibilityLabel="Question" value={pageNumber} total={pageCount} />
      </View>
      <Text variant="caption" color="textSecondary" maxScale={1.2}>
        {pageNumber} of {pageCount}
      </Text>
      {!isFirstPage && closeButton}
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
