import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface Props {
  children: string;
  /** Closes the screen's gap to the `SectionHeader` above. */
  isBelowHeader?: boolean;
}

/** A line between cards that explains what follows, aligned with `SectionHeader`. */
export function HelperText({ isBelowHeader = false, children }: Props) {
  return (
    <Text color="textSecondary" style={[styles.text, isBelowHeader && styles.belowHeader]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 4 },
  belowHeader: { marginTop: -spacing.tight },
});
