import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/**
 * For an opaque screen that leaves the one beneath it attached, so that closing it need not attach
 * and lay out that screen again. iOS would draw a modal above the app lock.
 */
export const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: Platform.OS === 'ios' ? 'card' : 'transparentModal',
};

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}
