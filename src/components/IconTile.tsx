import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { AreaId } from '../domain/areas';
import { applyOpacity, areaIcons } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  /** Defaults to the accent colour. */
  color?: string;
  tintSource?: string;
  size?: number;
}

export function IconTile({ icon, color, tintSource, size = 32 }: Props) {
  const { colors, tileOpacity } = useTheme();
  const iconColor = color ?? colors.accent;
  const backgroundColor = applyOpacity(tintSource ?? iconColor, tileOpacity);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color={iconColor} />
    </View>
  );
}

export const AreaTile = memo(function AreaTile({ area, size }: { area: AreaId; size?: number }) {
  const { areaColors } = useTheme();
  return <IconTile icon={areaIcons[area]} size={size} {...areaColors[area]} />;
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
