import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { AreaId } from '../domain/areas';
import { applyOpacity, radii } from '../theme';
import { Text } from './Text';

interface Props {
  displayName: string;
  /** Borrows an area's tint; without it the avatar has the accent colour. */
  tint?: AreaId;
  size?: number;
}

export function Avatar({ displayName, tint, size = 44 }: Props) {
  const { colors, areaColors } = useTheme();
  const [initial = ''] = displayName;
  const backgroundColor = tint ? applyOpacity(areaColors[tint].tintSource, 0.24) : colors.accent;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size > 48 ? 'heading' : 'subheading'}
        color={tint ? 'text' : 'onAccent'}
        maxScale={1}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
