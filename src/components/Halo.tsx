import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { applyOpacity, radii } from '../theme';

interface Props extends PropsWithChildren {
  size: number;
  color: string;
}

/** Two soft rings of `color` around an icon or face. */
export function Halo({ size, color, children }: Props) {
  const { tileOpacity } = useTheme();
  const backgroundColor = applyOpacity(color, tileOpacity * 0.65);
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size, backgroundColor }]}>
      <View style={[styles.ring, styles.innerRing, { backgroundColor }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  innerRing: { width: '77%', height: '77%' },
});
