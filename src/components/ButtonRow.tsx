import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';

/** Compact buttons that share a line, and wrap when their labels need more room. */
export function ButtonRow({ actions }: { actions: ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {actions.map(action => (
        <Button key={action.label} isCompact {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  button: { flexGrow: 1 },
});
