import { createContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme } from '../theme';
import type { Theme } from '../theme';
import { usePreferences } from './PreferencesContext';
import { useRequiredContext } from './useRequiredContext';

const ThemeContext = createContext<Theme | null>(null);

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

type Props = PropsWithChildren<{ textScale?: number }>;

export function ThemeProvider({ textScale = 1, children }: Props) {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme();
  const { fontScale: systemFontScale } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme({ isDark, textScale, systemFontScale, isMotionReduced }),
    [isDark, textScale, systemFontScale, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
