import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';

import { useTheme } from '../contexts/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  /** A colour value from the theme; defaults to the primary text colour. */
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color }: Props) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={color ?? colors.text} aria-hidden />;
});
