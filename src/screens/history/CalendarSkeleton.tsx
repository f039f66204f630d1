import { View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';

interface Props {
  rowCount: number;
  columnCount: number;
  cellHeight: number;
}

/** A placeholder for a grid of days or months. The `Skeleton` below it announces the loading. */
export function CalendarSkeleton({ rowCount, columnCount, cellHeight }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: columnCount }, (__, column) => (
            <View key={column} style={[styles.cell, { height: cellHeight }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.gap, padding: spacing.tight },
  row: { flexDirection: 'row', gap: spacing.gap },
  cell: { flex: 1, borderRadius: 12, backgroundColor: colors.inset },
}));
