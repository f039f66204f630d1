import { useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

const DOUBLE_TAP_MS = 250;

/** Ignores touches just after mounting, so that a double tap cannot answer an unread question. */
export function DoubleTapGuard({
  fillsHeight,
  children,
}: PropsWithChildren<{ fillsHeight?: boolean }>) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View style={[fillsHeight && styles.fill, isBlocking && styles.blocking]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, gap: spacing.gap },
  blocking: { pointerEvents: 'none' },
});
